export const activity = {
  title: 'Extrato',
  nothingOwed: 'Nada a descontar na próxima folha',
  remainder: 'Falta descontar {{amount}} {{payroll}}',
  loadMore: 'Ver mais antigos',
  offline: 'Este é o último extrato salvo no seu celular.',
  filters: {
    all: 'Todos',
    processing: 'Processando',
    paid: 'Pagos',
    repaid: 'Descontados',
    failed: 'Recusados',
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
