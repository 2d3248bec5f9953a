export const home = {
  greeting: 'Olá, {{name}}',
  updatedToday: 'atualizado\u00a0às\u00a0{{time}}',
  updatedEarlier: 'atualizado em {{dateTime}}',
  lastUpdated: 'Última atualização: {{dateTime}}.',
  offline: 'Conecte-se para antecipar ou pagar contas.',
  requestBy: 'Peça até {{date}}',
  explanationHint: 'Mostra como calculamos esse valor',
  captions: {
    thirteenth: '{{months}} de 12 meses',
    pendingCommissions: '{{amount}} pendentes',
    confirmedCommissions: '{{amount}} confirmados',
    nextIncrease: 'Libera {{amount}} em {{date}}',
    personalLimit: 'Pelo seu limite mensal',
    paused: 'Em pausa',
  },
  debt: {
    title: 'Falta pagar',
    owedAtSeverance: 'Em aberto na rescisão',
    deducted: 'Descontado na rescisão',
    other: 'Pagamentos e outros acertos',
    contactSupport: 'Fale com a gente para combinar como pagar.',
    scheduled:
      'Você não precisa fazer nada agora. Se o desconto não cobrir tudo, o restante aparece aqui.',
  },
  settlement: {
    expectedDeduction: 'Desconto previsto',
    nothingOwed: {
      title: 'Nada a pagar',
      message: 'Você não deve nada ao Fôlego por esse contrato.',
    },
    credit: {
      title: 'Você tem a receber',
      message:
        'Recebemos esse valor a mais e vamos devolver a você. Fale com a gente para combinar como.',
    },
  },
  noBenefits: {
    title: 'Nenhuma antecipação liberada',
    message:
      'Sua empresa não oferece antecipações no momento. Você pode organizar suas contas e ler as dicas.',
  },
};
