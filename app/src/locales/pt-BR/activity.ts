export const activity = {
  title: 'Extrato',
  nothingOwed: 'Nada em aberto',
  closedPayrollNote:
    'O desconto de uma folha já fechada aparece no pagamento dela.',
  totalDeductions: 'Total a descontar',
  loadMore: 'Ver mais antigos',
  offline: 'Este é o último extrato salvo no seu celular.',
  statuses: {
    processing: 'Em processamento',
    paid: 'Enviado',
    awaitingDeduction: 'Enviado · a descontar',
    awaitingRepayment: 'Enviado · falta pagar',
    repaid: 'Quitado',
    failed: 'Recusado',
    returned: 'Devolvido',
  },
  filters: {
    all: 'Todos',
    processing: 'Processando',
    paid: 'Enviados',
    repaid: 'Quitados',
    failed: 'Recusados e devolvidos',
  },
  empty: {
    title: 'Nada por aqui ainda',
    message:
      'Suas antecipações e contas pagas aparecem aqui, com o comprovante e a folha que desconta cada uma.',
  },
  emptyFilter: {
    title: 'Nenhum pedido neste filtro',
    message: 'Toque em "Todos" para ver o extrato completo.',
  },
};
