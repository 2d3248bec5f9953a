export const balance = {
  names: {
    salary: 'Salário',
    thirteenth: '13º salário',
    commission: 'Comissões',
  },
  titles: {
    salary: 'Seu salário',
    thirteenth: 'Seu 13º de {{year}}',
    commission: 'Suas comissões',
  },
  availableLabels: {
    salary: 'Salário disponível',
    thirteenth: 'Disponível do 13º',
    commission: 'Comissões disponíveis',
    billPayment: 'Salário disponível para contas',
  },
  actions: {
    salary: 'Antecipar salário',
    thirteenth: 'Antecipar 13º',
    commission: 'Antecipar comissões',
    bills: 'Ver minhas contas',
    personalLimit: 'Ver meu limite',
  },
  calculation: 'Como calculamos',
  available: 'Disponível',
  lines: {
    netSalary: 'Salário líquido',
    prepaid: 'Vale ou férias, pagos à parte',
    accruedSalary: 'Acumulado ({{daysWorked}}/{{daysInMonth}} dias)',
    grossSalary: 'Salário bruto',
    thirteenthBase: 'Bruto com a média dos variáveis',
    accruedThirteenth: 'Acumulado ({{months}}/12)',
    instalmentsPaid: 'Já pago pela empresa',
    commissionsDue: 'Vendas que contam no saldo',
    limit: 'Limite da empresa ({{capPct}}%)',
    advanced: 'Já antecipado em {{period}}',
    outstanding: 'Já antecipado desse limite',
    billsPaid: 'Contas pagas em {{period}}',
    carriedOver: 'Falta descontar de meses anteriores',
    unavailable: 'Indisponível agora',
    commissionDebt: 'Reservado para comissões antecipadas',
    otherDebt: 'Reservado para outros descontos',
    paycheckCoverage: 'Não cabe no pagamento previsto',
    instalmentCoverage: 'Reservado para impostos e descontos',
    personalLimit: 'Acima do seu limite mensal',
  },
  lineNotes: {
    overdrawn:
      'O que você já usou passa do limite em {{amount}}, por isso o disponível fica em zero.',
    commissionDebt:
      'Você antecipou mais comissões do que as vendas dessa folha liberam hoje. Isso acontece, por exemplo, quando uma venda é cancelada ou muda de folha.',
    otherDebt:
      'O que você ainda tem a descontar ocupa {{amount}} do limite dessas vendas.',
    paycheckCoverage:
      'Só liberamos o que o seu pagamento deve cobrir depois de faltas, vales, impostos e outros descontos.',
    instalmentCoverage:
      'Os impostos e descontos do 13º inteiro saem da 2ª parcela. Só liberamos o que deve sobrar depois deles.',
    personalLimit:
      'Você escolheu antecipar até {{personalLimit}} por mês, e antecipou {{advanced}} neste mês.',
  },
  availableForBills: 'Para pagar contas, o disponível é {{amount}}.',
  payrollNames: {
    monthly: 'Folha de {{month}}',
    thirteenthFirst: '1ª parcela do 13º',
    thirteenthFinal: '2ª parcela do 13º',
    termination: 'Rescisão',
  },
  pastDue: 'a data prevista já passou',
  deduction: '{{amount}} serão descontados {{payroll}}.',
  pendingCredit:
    'A folha já foi calculada com um desconto de {{amount}} que você deixou de dever. Se ele acontecer, vamos devolver o valor.',
  repayment: {
    title: 'Quando é descontado',
    newWithdrawal: 'O que você usar hoje é descontado {{payrolls}}.',
    separator: ', depois ',
    showPayments: 'Ver próximos pagamentos',
  },
  reportedOn:
    'Dados enviados pela sua empresa em {{date}}. Se algo estiver errado, fale com o RH.',
  workDays: {
    title: '{{daysWorked}} de {{daysInMonth}} dias trabalhados',
    rule: 'Folgas e fins de semana também contam.',
    absences_zero: 'Nenhuma falta neste mês.',
    absences_one: '{{count}} falta já ficou fora dessa conta.',
    absences_other: '{{count}} faltas já ficaram fora dessa conta.',
  },
  months: {
    title_zero: 'Nenhum mês conta ainda',
    title_one: '{{count}} de 12 meses conta',
    title_other: '{{count}} de 12 meses contam',
    rule: 'O mês só conta a partir de 15 dias trabalhados.',
    currentIncrease_one:
      'Falta {{count}} dia para {{month}} liberar mais {{amount}}, em {{date}}.',
    currentIncrease_other:
      'Faltam {{count}} dias para {{month}} liberar mais {{amount}}, em {{date}}.',
    laterIncrease: 'Sem faltas, {{month}} libera mais {{amount}} em {{date}}.',
    coveredIncrease:
      'Sem faltas, {{month}} passa a contar em {{date}}, mas ainda sem aumentar o disponível.',
    admission: 'Você entrou na empresa em {{date}}.',
    notReported: 'Sua empresa ainda não informou os meses marcados com "?".',
  },
  monthStates: {
    counted: 'conta',
    inProgress: 'em andamento, {{daysWorked}} de 15 dias',
    tooFewDays: 'não conta, {{daysWorked}} de 15 dias',
    notReported: 'não informado pela empresa',
    beforeAdmission: 'antes da sua admissão',
    future: 'ainda não começou',
  },
  sales: {
    title: 'Suas vendas',
    empty: 'Suas vendas aparecem aqui assim que a empresa informar.',
    stale: 'Esta lista pode estar diferente do saldo acima.',
    sale: 'Venda de {{date}}',
    counted: 'Conta no saldo',
    notCounted: {
      confirmed: 'Não conta no saldo',
      pending: 'Falta a empresa confirmar',
      cancelled: 'Não será paga',
    },
    exclusionReasons: {
      closed:
        'Essa folha já fechou. Uma venda dela só conta se a empresa confirmar e passar para outra folha.',
      closing:
        'Essa folha está em fechamento. As vendas dela não podem mais ser antecipadas.',
      tooFarAhead:
        'Essas vendas só contam quando faltarem até 3 meses para a folha. Se a data estiver errada, fale com o RH.',
    },
    showMore: 'Ver mais vendas',
    statuses: {
      confirmed: 'Confirmada',
      pending: 'Pendente',
      cancelled: 'Cancelada',
    },
  },
  blockedTitles: {
    BENEFITS_PAUSED: 'Benefícios pausados pela sua empresa',
    SECURITY_HOLD: 'Bloqueio de segurança',
    PAYROLL_CUTOFF: 'Folha em fechamento',
    firstInstalmentUnreported: '1ª parcela não informada',
    PAYROLL_DATA_STALE: 'Dados da folha atrasados',
    PAYROLL_DATA_INVALID: 'Salário a conferir',
    LIMIT_REACHED: 'Limite do mês atingido',
  },
  blockedMessages: {
    suspended:
      'Não é possível antecipar nem pagar contas agora. Seu histórico continua no Extrato. Em caso de dúvida, fale com o RH.',
    terminated:
      'Seu contrato foi encerrado. Seu histórico continua no Extrato.',
    phoneChanged:
      'Sua empresa mudou o celular do seu cadastro. Por segurança, nenhum dinheiro sai até {{time}}.',
    blockedBySupport:
      'O suporte bloqueou seu cadastro, e nenhum dinheiro sai enquanto isso. Fale com o suporte para liberar.',
    advanceCutoff:
      'As antecipações ficam pausadas até sua empresa fechar a folha de {{month}}.',
    billCutoff:
      'A folha de {{month}} ainda não fechou. O pagamento de contas fica pausado até sua empresa fechar.',
    thirteenthCutoff:
      'Sua empresa está fechando a folha do 13º. Enquanto isso, não é possível antecipar o 13º.',
    firstInstalmentUnreported:
      'A antecipação do 13º fica pausada até sua empresa informar quanto pagou na 1ª parcela.',
    PAYROLL_DATA_STALE:
      'Sua empresa não envia os dados da folha há mais de {{dayCount}} dias. Seu saldo fica pausado até ela enviar.',
    PAYROLL_DATA_INVALID:
      'O salário que sua empresa informou parece incorreto. Seu saldo fica pausado até ela corrigir. Fale com o RH.',
    LIMIT_REACHED_zero: 'Sua empresa não liberou antecipações neste mês.',
    LIMIT_REACHED_one:
      'Você já usou a antecipação deste mês. O limite renova em {{renewalDate}}.',
    LIMIT_REACHED_other:
      'Você já usou as {{count}} antecipações deste mês. O limite renova em {{renewalDate}}.',
  },
  cutoffEnd: {
    date: 'Elas devem voltar até {{date}}.',
    businessDay: 'Elas devem voltar até o 5º dia útil de {{month}}.',
    overdue: 'Não temos uma data para isso. Em caso de dúvida, fale com o RH.',
  },
  zeroTitles: {
    BEFORE_FIRST_PAYROLL: 'Ainda não começou',
    PAYCHECK_FIXED: 'Salário do mês já calculado',
    THIRTEENTH_YEAR_ENDED: 'Encerrado neste ano',
    DAYS_NOT_REPORTED: 'Dias ainda não informados',
    NO_SALARY_ACCRUED: 'Nada acumulado ainda',
    SALARY_PREPAID: 'Salário pago à parte',
    NO_MONTH_COUNTED: '13º ainda não liberado',
    INSTALMENT_PAID: 'Parcela já paga',
    NO_COMMISSION_DUE: 'Sem vendas para antecipar',
    FULLY_DRAWN: 'Saldo todo usado',
    NO_FIXED_PAY: 'Sem salário fixo',
    DEBT_CARRIED_OVER: 'Desconto de meses anteriores',
    COMMISSION_DEBT: 'Comissões a descontar',
    OTHER_DEBT: 'Valores a descontar',
    PAYCHECK_INSUFFICIENT: 'Sem sobra no pagamento',
    INSTALMENT_INSUFFICIENT: 'Sem sobra no 13º',
    PERSONAL_LIMIT_REACHED: 'Você chegou ao seu limite',
    pausedByEmployee: 'Pausado por você',
    PAYROLL_DATA_INVALID: 'Salário a conferir',
  },
  zeroMessages: {
    BEFORE_FIRST_PAYROLL:
      'O Fôlego começa a valer na sua empresa em {{firstMonth}}.',
    PAYCHECK_FIXED:
      'A folha de {{month}} não muda mais. Seu saldo volta a crescer em {{renewalDate}}.',
    THIRTEENTH_YEAR_ENDED:
      'O 13º de {{year}} já foi fechado. O do próximo ano começa a ser liberado em 15 de janeiro.',
    DAYS_NOT_REPORTED:
      'Sua empresa ainda não informou seus dias de {{month}}. O saldo aparece assim que ela enviar.',
    NO_SALARY_ACCRUED:
      'Você ainda não acumulou salário em {{month}}. O saldo cresce a cada dia trabalhado.',
    SALARY_PREPAID:
      'Todo o seu salário de {{month}} é pago fora da folha, como vale ou férias.',
    NO_MONTH_COUNTED:
      'Pelos dados da sua empresa, nenhum mês de {{year}} chegou a 15 dias trabalhados.',
    INSTALMENT_PAID:
      'A parcela que a empresa já pagou cobre todo o 13º acumulado até agora.',
    NO_COMMISSION_DUE:
      'O saldo aparece quando a empresa confirmar uma venda para uma das próximas folhas.',
    FULLY_DRAWN: {
      salary:
        'Você já usou tudo o que o salário de {{month}} liberou até agora.',
      thirteenth:
        'Suas antecipações de {{year}} já somam tudo o que o 13º liberou até agora.',
      commission:
        'Você já antecipou tudo o que suas vendas confirmadas liberam.',
    },
    NO_FIXED_PAY:
      'Esse saldo vem do salário fixo, e sua empresa informou R$\u00a00,00.',
    DEBT_CARRIED_OVER:
      'O que falta descontar de meses anteriores ocupa o limite que você tem até agora.',
    COMMISSION_DEBT:
      'Seu salário está cobrindo comissões que você já antecipou.',
    OTHER_DEBT: 'Suas comissões estão cobrindo valores que você já usou.',
    PAYCHECK_INSUFFICIENT:
      'Pela nossa estimativa, não sobra nada no seu pagamento para descontar um novo valor.',
    INSTALMENT_INSUFFICIENT:
      'Pela nossa estimativa, não sobra nada do 13º acumulado para descontar um novo valor.',
    PERSONAL_LIMIT_REACHED:
      'Suas antecipações de {{month}} chegaram ao limite de {{personalLimit}} que você escolheu. Ele renova em {{renewalDate}}.',
    pausedByEmployee: 'Você pausou suas antecipações em Meu limite.',
    PAYROLL_DATA_INVALID:
      'O salário que sua empresa informou parece incorreto. Fale com o RH.',
  },
  limitIncrease: 'O aumento que você pediu começa a valer em {{time}}.',
  nextIncrease: 'Sem faltas, você libera {{amount}} em {{date}}.',
  removed: {
    title: 'Benefício indisponível',
    message:
      'Sua empresa não oferece mais essa antecipação. O que você já pediu continua no Extrato.',
  },
};
