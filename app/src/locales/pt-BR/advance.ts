export const advance = {
  continue: 'Continuar',
  amount: {
    label: 'Quanto você quer receber antes?',
    all: 'Tudo',
    range: 'Digite um valor de {{minimum}} a {{available}}.',
    net: 'Com a tarifa de {{percentage}}, você recebe {{net}}.',
    netWithoutFee: 'Você recebe {{net}}, sem tarifa.',
    malformed: 'Use vírgula só para os centavos, como em 1.234,56',
    tooLow: 'O valor mínimo é {{minimum}}',
    balanceTooLow: 'Seu saldo ainda não chegou ao mínimo de {{minimum}}',
    exceedsAvailable: 'O valor excede o disponível ({{available}})',
    availableOn: 'Sem faltas, você chega a esse valor em {{date}}.',
  },
  terms: {
    fee: 'Tarifa por antecipação',
    usage: 'Antecipações neste mês',
    usageValue: '{{used}} de {{limit}}',
    lastDay: 'Último dia para pedir',
  },
  destination: {
    title: 'Receber em',
    missing:
      'Sua empresa não informou seu Pix. Se o seu CPF já é chave Pix no seu banco, podemos enviar para ele. Se não, fale com o RH.',
    required: 'Falta cadastrar onde receber',
    useCpf: 'Usar meu CPF como Pix',
  },
  confirm: {
    button: 'Confirmar',
    promptNote: 'Vamos pedir a biometria ou a senha do celular.',
    edit: 'Alterar pedido',
    feeChanged:
      'A tarifa mudou de {{previous}} para {{current}}. Confira o novo valor antes de confirmar.',
    balanceChanged:
      'Seu saldo mudou, e o valor agora excede o disponível ({{available}}).',
  },
  payout: {
    headlines: {
      pix: 'Você recebe agora',
      bankAccount: 'Você recebe na conta salário',
    },
    captions: {
      pix: 'por Pix · {{destination}}',
      bankAccount: '{{destination}}',
    },
    amount: 'Valor antecipado',
    fee: 'Tarifa ({{percentage}} do valor)',
    net: 'Você recebe',
  },
  estimate: {
    paycheckTitle: 'Seu próximo pagamento',
    thirteenthTitle: 'Sua próxima parcela do 13º',
    paycheckRepayment:
      '{{amount}} serão descontados na próxima folha, a de {{month}}.',
    thirteenthRepayment: '{{amount}} serão descontados {{payroll}}.',
    lines: {
      commissionTaxes: 'INSS e IR das comissões',
      otherEarnings: 'Outros ganhos',
      thirteenthHalf: 'Metade do 13º',
      thirteenthRemainder: 'Restante do 13º',
      thirteenthTaxes: 'Impostos e descontos',
      salary: 'Salário antecipado',
      thirteenth: '13º antecipado',
      commission: 'Comissões antecipadas',
      billPayment: 'Contas pagas',
      carriedOver: 'De meses anteriores',
      previousShortfall: 'Não cabe no pagamento anterior',
      netSalary: 'Salário líquido',
      daysNotWorked: 'Dias não trabalhados',
      prepaid: 'Vale ou férias, pagos à parte',
      commissions: 'Comissões confirmadas',
      thisWithdrawal: 'Esta antecipação',
    },
    total: 'Estimativa a receber',
  },
};
