export const withdrawal = {
  close: 'Fechar',
  backToHome: 'Voltar ao início',
  offline: 'A situação do pedido atualiza quando a conexão voltar.',
  failureAdvice:
    'Você pode tentar de novo. Se não der certo, fale com o suporte.',
  prompt: {
    advance: 'Confirme a antecipação de {{amount}}',
    billPayment: 'Confirme o pagamento de {{amount}}',
  },
  types: {
    salary: 'Antecipação de salário',
    thirteenth: 'Antecipação do 13º',
    commission: 'Antecipação de comissões',
    billPayment: 'Pagamento de conta',
  },
  statuses: {
    processing: 'Em processamento',
    paid: 'Pago',
    failed: 'Recusado',
    returned: 'Devolvido',
  },
  headlines: {
    processing: 'Processando seu pedido',
    failed: 'Pagamento recusado',
    returned: 'Pagamento devolvido',
  },
  paidHeadlines: {
    pix: 'Pix enviado',
    bankAccount: 'Transferência enviada',
    bill: 'Conta paga',
  },
  repaidCaption: '{{typeName}} · quitada',
  requestedAmount: {
    advance: 'Valor pedido, antes da tarifa',
    billPayment: 'Valor da conta',
  },
  timeline: {
    received: 'Pedido recebido',
    bankConfirmation: 'Confirmação do banco',
  },
  rows: {
    status: 'Situação',
    net: 'Valor',
    date: 'Data',
    amount: 'Valor antecipado',
    fee: 'Tarifa',
    feeNotCharged: 'Não cobrada',
    payee: 'Conta',
    boletoLine: 'Código do boleto',
    employee: 'Nome',
    employer: 'Empresa',
    authCode: 'Autenticação',
  },
  deductions: {
    next: 'Desconto {{payroll}}',
    remainder: 'Falta descontar {{payroll}}',
    excess:
      'Esse desconto já tinha sido enviado à sua empresa. Se ele acontecer, vamos devolver {{amount}} a você.',
  },
  ledger: {
    title: 'Histórico do valor',
    entries: {
      payout: 'Antecipado',
      deduction: 'Descontado {{payroll}}',
      reversal: 'Devolvido pelo banco',
      repayment: 'Pago ao Fôlego',
      writeOff: 'Cobrança dispensada',
      refund: 'Crédito pago a você',
    },
    corrections: {
      deduction: 'Correção do desconto {{payroll}}',
      repayment: 'Pagamento ao Fôlego anulado',
      writeOff: 'Dispensa da cobrança anulada',
      refund: 'Pagamento do crédito anulado',
    },
  },
  debt: {
    outstanding: 'Você deve',
    credit: 'Crédito a receber',
    unscheduled: 'Falta pagar',
    settlementAdvice:
      'Nenhuma folha vai descontar esse valor. Fale com a gente para combinar como pagar.',
  },
  credit: {
    title: 'Você tem um crédito de {{amount}}',
    message:
      'Recebemos esse valor a mais e vamos devolver a você. Ele não entra no saldo para antecipar.',
  },
  payrollPhrases: {
    monthly: 'na folha de {{month}}',
    thirteenthFirst: 'na 1ª parcela do 13º de {{year}}',
    thirteenthFinal: 'na 2ª parcela do 13º de {{year}}',
    termination: 'na rescisão',
  },
  dueDates: {
    payday: 'em {{date}}',
    deadline: 'até {{date}}',
    fifthBusinessDay: 'até o 5º dia útil de {{month}}',
  },
  // A change of meaning needs a new AUTHORIZATION_VERSION.
  authorization: {
    text: 'Ao confirmar, você autoriza {{employer}} a descontar {{deductions}}. O que não for descontado fica para os próximos pagamentos ou para a rescisão.',
    lastSeparator: ' e ',
  },
  destinationKinds: { pix: 'Pix', bankAccount: 'Conta salário' },
  pixKeyTypes: {
    cpf: 'CPF',
    cnpj: 'CNPJ',
    email: 'E-mail',
    phone: 'Celular',
    evp: 'Chave aleatória',
  },
  bankAccount: 'Agência {{branch}} · conta {{maskedNumber}}',
  unacknowledged: {
    title: 'Não precisa pedir de novo',
    message: 'A resposta ainda não chegou. Estamos conferindo o seu pedido.',
  },
  delayed: {
    title: 'Vamos te avisar',
    accepted:
      'O banco está demorando mais que o normal. Seu pedido foi recebido e você já pode fechar o app.',
    unacknowledged:
      'Seu pedido pode não ter chegado até nós. Abra o app de novo com internet para conferir.',
  },
  notSent: {
    title: 'Pedido não enviado',
    noMoneyMoved: 'Nada foi pago e nada será descontado',
    expired:
      'O pedido não chegou até nós a tempo. Se ainda precisar, faça um novo.',
  },
  notices: {
    sending: 'Estamos enviando seu pedido de {{amount}}.',
    unacknowledged: 'Estamos conferindo se seu pedido de {{amount}} chegou.',
    accepted: 'Seu pedido de {{amount}} está em processamento.',
    notSent: 'Seu pedido de {{amount}} não foi enviado.',
    paid: 'Tudo certo: seu pedido de {{amount}} foi pago.',
    failed: 'Seu pedido de {{amount}} foi recusado pelo banco.',
    returned: 'O banco devolveu seu pagamento de {{amount}}.',
    corrected: 'Correção: seu pagamento de {{amount}} foi feito.',
    credit: 'Você ficou com um crédito de {{amount}}.',
  },
  openRequest: 'Ver pedido',
  blocked:
    'Ainda estamos conferindo seu pedido de {{amount}}. Espere o resultado dele antes de confirmar outro.',
  sharing: {
    button: 'Compartilhar',
    title: 'Comprovante Fôlego',
    failed: 'Não deu para compartilhar. Tente de novo.',
  },
};
