export const limit = {
  label: 'Quanto você quer poder antecipar por mês?',
  pause: 'Pausar',
  unlimited: 'Sem limite',
  save: 'Salvar limite',
  offline: 'Conecte-se para mudar seu limite.',
  tooHigh: 'O limite pode ser de até {{maximum}}',
  hints: {
    empty: 'Digite um valor ou escolha uma opção abaixo.',
    current: 'Esse é o seu limite hoje.',
    paused: 'Suas antecipações estão pausadas.',
    unlimited:
      'Hoje vale só o limite da empresa. Toque acima para digitar o seu.',
    alreadyScheduled: 'Esse aumento já está agendado.',
    decrease: 'Vale assim que você salvar.',
    pause: 'Pausa suas antecipações assim que você salvar.',
    increase: 'Só vale {{hours}} horas depois de salvar.',
    belowMinimum: 'Com menos de {{minimum}}, não dá para antecipar.',
    replacesIncrease: 'Substitui o aumento agendado.',
  },
  pending: {
    title: 'Aumento agendado',
    increase: 'Seu limite passa para {{amount}} em {{time}}.',
    removal: 'Seu limite deixa de valer em {{time}}.',
    cancel: 'Desistir do aumento',
  },
  usage: {
    title: 'Em {{month}}',
    advanced: 'Já antecipado',
    remaining: 'Ainda caberia',
  },
  rules: {
    title: 'Você decide com calma',
    delay:
      'Baixar o limite vale na hora. Aumentar ou tirar só vale depois de {{hours}} horas, e você pode desistir até\u00a0lá.',
    bills: 'O pagamento de contas não entra nesse limite.',
  },
  outcomes: {
    limited: 'Pronto. Seu limite é de {{amount}} por mês.',
    paused: 'Pronto. Suas antecipações estão pausadas.',
    increase: 'Pronto. O aumento foi agendado.',
    unknown:
      'Não deu para confirmar se a mudança foi salva. Confira sua internet e tente de novo.',
  },
  unsavedChange: {
    title: 'Sair sem salvar?',
    message: 'O limite que você escolheu só vale depois de salvo.',
    confirmLabel: 'Sair sem salvar',
    cancelLabel: 'Continuar aqui',
  },
};
