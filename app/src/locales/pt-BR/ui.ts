export const ui = {
  loading: 'Carregando',
  retry: 'Tentar de novo',
  cancel: 'Cancelar',
  keypadButton: 'OK',
  loadFailed: 'Não deu para carregar',
  refreshFailed: 'Não deu para atualizar',
  offlineTitle: 'Sem internet',
  offlineMessage: 'Esta tela carrega sozinha quando a conexão voltar.',
  update: {
    title: 'Atualize o Fôlego',
    message:
      'A versão {{version}} não funciona mais. Seus dados continuam guardados. Se você fez um pedido, o resultado aparece depois de atualizar.',
    openStore: 'Atualizar na loja',
    storeFailure:
      'Não deu para abrir a loja. Procure Fôlego na loja de apps do celular.',
  },
  dates: {
    full: '{{day}}/{{month}}/{{year}}',
    dayAndMonth: '{{day}}/{{month}}',
    monthAndYear: '{{monthName}} de {{year}}',
    monthNames: [
      'janeiro',
      'fevereiro',
      'março',
      'abril',
      'maio',
      'junho',
      'julho',
      'agosto',
      'setembro',
      'outubro',
      'novembro',
      'dezembro',
    ],
  },
};
