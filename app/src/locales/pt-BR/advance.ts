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
    exceedsPersonalLimit:
      'O valor passa do que resta do seu limite mensal ({{available}})',
    personalLimitTooLow:
      'O que resta do seu limite mensal não chega ao mínimo de {{minimum}}',
    availableOn: 'Sem faltas, você chega a esse valor em {{date}}.',
  },
  terms: {
    personalLimit: 'Seu limite mensal',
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
      'A tarifa mudou de {{previousFee}} para {{fee}}. Confira o novo valor antes de confirmar.',
    minimumChanged:
      'A tarifa mudou para {{fee}}, e o valor mínimo agora é {{minimum}}.',
    destinationChanged: {
      pix: 'Sua chave Pix mudou para {{destination}}. Confira se ela é sua antes de confirmar.',
      bankAccount:
        'Sua conta salário mudou: {{destination}}. Confira se ela é sua antes de confirmar.',
    },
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
    requested: 'Valor pedido',
    amount: 'Valor antecipado',
    fee: 'Tarifa ({{percentage}} do valor)',
    net: 'Você recebe',
  },
  repayment: {
    nextPaycheck: '{{amount}} serão descontados na próxima folha, {{dueDate}}.',
    laterPayment: '{{amount}} serão descontados nesse pagamento, {{dueDate}}.',
    total: 'Estimativa a receber',
  },
};
