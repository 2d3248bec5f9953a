export const alerts = {
  reminder: {
    title_zero: '{{payee}} vence hoje',
    title_one: '{{payee}} vence amanhã',
    title_other: '{{payee}} vence em {{count}} dias',
    body: '{{amount}}, com vencimento em {{date}}. Toque para ver a conta.',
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
