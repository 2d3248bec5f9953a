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
  },
  permission: {
    title: 'Notificações desativadas',
    message: 'Sem elas, não dá para avisar quando uma conta vai vencer.',
    action: 'Ativar notificações',
  },
};
