export const guidance = {
  title: 'Dicas',
  subtitle: 'Leituras curtas para o salário render',
  offlineMessage: 'Você pode continuar lendo as dicas salvas no celular.',
  readingTime: '{{minutes}} min de leitura',
  read: 'Lida',
  nextArticle: 'Leia também',
  sections: {
    introductory: 'Para começar',
    tailored: 'Para você',
    other: 'Mais dicas',
  },
  empty: {
    title: 'Nenhuma dica por enquanto',
    message: 'Puxe a tela para baixo para atualizar.',
  },
  notFound: {
    title: 'Essa dica saiu do ar',
    message: 'Há outras leituras esperando por você.',
    action: 'Ver outras dicas',
  },
  invitation: {
    title: 'Como anda o seu dinheiro?',
    message:
      'Responda a 8 perguntas rápidas e veja primeiro as dicas que servem para você. Sua empresa não vê as respostas.',
    action: 'Responder agora',
  },
  profileLabel: 'Seu perfil',
  readProgress: 'Você leu {{readCount}} de {{totalCount}}',
  retakeQuiz: 'Refazer teste',
  profiles: {
    saver: {
      name: 'Guardando dinheiro',
      description:
        'Você já consegue guardar. Suas dicas ajudam a proteger esse dinheiro e a fazer planos com ele.',
    },
    balanced: {
      name: 'Equilibrando as contas',
      description:
        'O mês costuma fechar, mas ainda pede atenção. Suas dicas ajudam a criar uma folga para os imprevistos.',
    },
    indebted: {
      name: 'Saindo do aperto',
      description:
        'As contas estão pesando agora, e isso tem saída. Suas dicas mostram o que pagar primeiro e como negociar.',
    },
  },
  quiz: {
    progress: 'Pergunta {{number}} de {{total}}',
    hint: 'Não tem resposta certa. Escolha a mais parecida com você.',
    next: 'Continuar',
    previous: 'Pergunta anterior',
    submit: 'Ver meu perfil',
    openFeed: 'Ver minhas dicas',
    resultNote: 'Se a sua situação mudar, é só refazer o teste.',
    offlineMessage:
      'Você pode responder, mas vai precisar de internet para ver o resultado.',
    exit: {
      title: 'Sair do teste?',
      message: 'As respostas que você já deu não serão salvas.',
      confirm: 'Sair do teste',
      cancel: 'Continuar respondendo',
    },
    questions: {
      monthEnd: {
        text: 'Como costuma ser o fim do seu mês?',
        saver: 'Sobra algum dinheiro',
        balanced: 'Fecha no zero a zero',
        indebted: 'O dinheiro acaba antes',
      },
      expenseTracking: {
        text: 'Você sabe para onde vai o seu salário?',
        saver: 'Sei, acompanho os gastos',
        balanced: 'Sei só das contas maiores',
        indebted: 'Não, quando vejo já foi',
      },
      overdueBills: {
        text: 'Como estão as contas de casa?',
        saver: 'Sempre em dia',
        balanced: 'Às vezes atraso uns dias',
        indebted: 'Tenho conta atrasada há mais de um mês',
      },
      creditCard: {
        text: 'Como você paga a fatura do cartão?',
        saver: 'Pago tudo, ou não uso cartão',
        balanced: 'Quase sempre pago tudo, mas aperta',
        indebted: 'Pago só uma parte ou parcelo',
      },
      instalments: {
        text: 'Quanto do seu salário vai para parcelas e empréstimos?',
        saver: 'Nada ou quase nada',
        balanced: 'Até um terço',
        indebted: 'Mais de um terço',
      },
      emergency: {
        text: 'Se a geladeira quebrasse hoje, como você pagaria o conserto?',
        saver: 'Com dinheiro guardado',
        balanced: 'Cortando outros gastos do mês',
        indebted: 'Só pedindo emprestado',
      },
      savingHabit: {
        text: 'Você consegue guardar dinheiro?',
        saver: 'Sim, todo mês',
        balanced: 'De vez em quando',
        indebted: 'Por enquanto, não',
      },
      thirteenthUse: {
        text: 'Para onde deve ir o seu próximo 13º?',
        saver: 'Vou guardar a maior parte',
        balanced: 'Para compras e contas do começo do ano',
        indebted: 'Para pagar dívidas',
      },
    },
  },
};
