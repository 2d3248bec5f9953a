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
    bills: 'Salário disponível para contas',
  },
  actions: {
    salary: 'Antecipar salário',
    thirteenth: 'Antecipar 13º',
    commission: 'Antecipar comissões',
    bills: 'Ver minhas contas',
  },
  calculation: 'Como calculamos',
  available: 'Disponível',
  lines: {
    commissionDebt: 'Comissões antecipadas a mais',
    otherDebt: 'Outros valores a descontar',
    paycheckCoverage: 'Não cabe no pagamento previsto',
    instalmentCoverage: 'Reservado para impostos e descontos',
    personalLimit: 'Acima do seu limite',
    netSalary: 'Salário líquido',
    prepaid: 'Vale ou férias, pagos à parte',
    accruedSalary: 'Acumulado ({{daysWorked}}/{{daysInMonth}} dias)',
    grossSalary: 'Salário bruto',
    accruedThirteenth: 'Acumulado ({{months}}/12)',
    instalmentsPaid: 'Já pago pela empresa',
    commissionsDue: 'Confirmadas para a próxima folha',
    limit: 'Limite da empresa ({{capPct}}%)',
    advanced: 'Já antecipado em {{period}}',
    outstanding: 'Antecipado e ainda não descontado',
    billsPaid: 'Contas pagas em {{period}}',
    carriedOver: 'Falta descontar de meses anteriores',
    overdrawn: 'Ajuste para não ficar negativo',
    unavailable: 'Indisponível agora',
  },
  repaymentNotes: {
    salary: 'O valor que você usar é descontado na próxima folha.',
    thirteenth: 'O valor antecipado é descontado na próxima folha do 13º.',
    commission:
      'O valor antecipado é descontado na mesma folha que paga as comissões.',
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
      'Sem faltas, {{month}} passa a contar em {{date}}, mas você já recebeu o valor desse mês.',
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
    rule: 'Só entram no cálculo as comissões confirmadas que a próxima folha vai pagar.',
    empty: 'Suas vendas aparecem aqui assim que a empresa informar.',
    sale: 'Venda de {{date}}',
    payroll: 'Folha de {{month}}',
    notPaid: 'Não será paga',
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
    overdue: 'O fechamento está atrasado. Em caso de dúvida, fale com o RH.',
  },
  zeroTitles: {
    NO_FIXED_PAY: 'Sem salário fixo',
    DEBT_CARRIED_OVER: 'Desconto de meses anteriores',
    COMMISSION_DEBT: 'Comissões a descontar',
    OTHER_DEBT: 'Valores a descontar',
    PAYCHECK_INSUFFICIENT: 'Pagamento comprometido',
    INSTALMENT_INSUFFICIENT: 'Parcela comprometida',
    PERSONAL_LIMIT_REACHED: 'Seu limite foi atingido',
    PAYROLL_DATA_INVALID: 'Salário em conferência',
    BEFORE_FIRST_PAYROLL: 'Ainda não começou',
    PAYCHECK_FIXED: 'Salário do mês já calculado',
    THIRTEENTH_YEAR_ENDED: 'Encerrado neste ano',
    DAYS_NOT_REPORTED: 'Dias ainda não informados',
    NO_SALARY_ACCRUED: 'Nada acumulado ainda',
    SALARY_PREPAID: 'Salário pago à parte',
    NO_MONTH_COUNTED: '13º ainda não liberado',
    INSTALMENT_PAID: 'Parcela já paga',
    NO_COMMISSION_DUE: 'Nada confirmado nesta folha',
    FULLY_DRAWN: 'Saldo todo usado',
  },
  zeroMessages: {
    NO_FIXED_PAY: 'Sua empresa não informou um salário fixo.',
    DEBT_CARRIED_OVER:
      'O que falta descontar de meses anteriores ocupa seu limite.',
    COMMISSION_DEBT:
      'Você antecipou comissões que essa folha não vai mais pagar.',
    OTHER_DEBT: 'Suas comissões vão cobrir valores que você já antecipou.',
    PAYCHECK_INSUFFICIENT:
      'Seu pagamento previsto não cobre mais nenhum desconto.',
    INSTALMENT_INSUFFICIENT:
      'Depois dos impostos, seu 13º não cobre mais nenhum desconto.',
    PERSONAL_LIMIT_REACHED: 'Você chegou ao limite mensal que escolheu.',
    PAYROLL_DATA_INVALID:
      'O salário que sua empresa informou parece incorreto. Fale com o RH.',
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
      'O saldo aparece quando a empresa confirmar uma comissão para a próxima folha.',
    FULLY_DRAWN: 'Você já usou tudo o que estava liberado até agora.',
  },
  nextIncrease: 'Sem faltas, você libera {{amount}} em {{date}}.',
  removed: {
    title: 'Benefício indisponível',
    message:
      'Sua empresa não oferece mais essa antecipação. O que você já pediu continua no Extrato.',
  },
};
