export const alerts = {
  reminder: {
    titles: {
      due_zero: '{{payee}} vence hoje',
      due_one: '{{payee}} vence amanhã',
      due_other: '{{payee}} vence em {{count}} dias',
      overdue: '{{payee}} venceu',
      paying: '{{payee}}: confira o pagamento',
    },
    bodies: {
      unpaid: '{{amount}}, com vencimento em {{date}}. Toque para ver a conta.',
      paying:
        'Seu pagamento de {{amount}}, com vencimento em {{date}}, estava em processamento. Confira no app antes de pagar de novo.',
    },
  },
  advance: {
    paid: {
      title: 'Antecipação enviada',
      body: 'Enviamos {{amount}}. Toque para ver o comprovante.',
    },
    failed: {
      title: 'Antecipação não enviada',
      body: 'O banco recusou o envio de {{amount}}. Nada será descontado.',
    },
    returned: {
      title: 'Antecipação devolvida',
      body: 'O banco devolveu o envio de {{amount}}. Você não deve esse valor nem a tarifa.',
    },
    corrected: {
      title: 'Correção: antecipação enviada',
      body: 'O banco confirmou o envio de {{amount}}. Toque para ver o desconto.',
    },
  },
  billPayment: {
    paid: {
      title: 'Conta paga',
      body: 'Pagamos seu boleto de {{amount}}. Toque para ver o comprovante.',
    },
    failed: {
      title: 'A conta não foi paga',
      body: 'O banco recusou o boleto de {{amount}}. A conta segue em aberto.',
    },
    returned: {
      title: 'Pagamento da conta devolvido',
      body: 'O banco devolveu o pagamento do boleto de {{amount}}. Confira se a conta está em aberto.',
    },
    corrected: {
      title: 'Correção: conta paga',
      body: 'O banco confirmou o pagamento do boleto de {{amount}}. Não pague de novo.',
    },
  },
  credit: {
    title: 'Você tem um crédito',
    body: 'Vamos devolver {{amount}} a você. Toque para ver o motivo.',
  },
  permission: {
    title: 'Notificações desativadas',
    message: 'Sem elas, não dá para avisar quando uma conta vai vencer.',
    action: 'Ativar notificações',
  },
};
