export const profile = {
  offline: 'Conecte-se para alterar seus dados.',
  personal: {
    title: 'Seus dados',
    hint: 'Para mudar o nome ou o celular, fale com o RH.',
  },
  employer: {
    noBenefits: 'Nenhum benefício liberado no momento.',
    benefits: {
      salary: 'Antecipação de salário',
      thirteenth: 'Antecipação do 13º',
      commission: 'Antecipação de comissões',
      billPay: 'Pagamento de boletos, sem tarifa',
    },
    cap: 'Limite da empresa',
    capValue: '{{percentage}}% do acumulado',
    fee: 'Tarifa por antecipação',
    monthlyLimit: 'Antecipações por mês',
    cutoff: 'Fechamento da folha',
    cutoffValue: 'Dia {{day}}',
    payDay: 'Pagamento e descontos',
    payDayValues: {
      sameMonth: 'Dia {{day}}',
      lastDay: 'Último dia do mês',
      nextMonth: 'Dia {{day}} do mês seguinte',
      legalDeadline: 'Até o 5º dia útil do mês seguinte',
    },
    personalLimit: 'Escolha o máximo que quer antecipar por mês',
    unlinked: 'Vincular minha empresa',
    unlinkedDescription: 'Para antecipar e pagar contas',
  },
  destination: {
    title: 'Onde você recebe',
    hint: 'Para sua segurança, só o RH pode trocar esses dados.',
    empty:
      'Nenhuma conta ou chave Pix cadastrada. Fale com o RH ou use seu CPF.',
  },
  notifications: {
    title: 'Avisos',
    billReminders: {
      label: 'Vencimento de contas',
      description: 'Às 9h, no dia do lembrete e no vencimento',
    },
    paymentUpdates: {
      label: 'Antecipações e pagamentos',
      description: 'Quando um pedido é pago ou recusado',
    },
  },
  credentials: {
    notSet: 'Crie uma senha para entrar sem SMS',
    message:
      'Com e-mail e senha, você entra sem esperar o SMS. Se você usa o Fôlego em outro celular, vai precisar entrar de novo nele.',
    newPassword: 'Nova senha',
    passwordHint: 'Pelo menos {{length}} caracteres.',
    submit: 'Salvar',
    savedTitle: 'E-mail e senha salvos',
    savedMessage: 'Agora você também pode entrar com {{email}}.',
    close: 'Voltar ao perfil',
  },
  privacy: {
    message: 'O Fôlego guarda cinco tipos de dados seus.',
    kinds: {
      financial: {
        label: 'Financeiros',
        description:
          'Salário, dias trabalhados, comissões, contas, pedidos, autorizações de desconto, seu limite e onde você recebe. Servem para calcular seus saldos, fazer os pagamentos e atender você no suporte.',
      },
      contact: {
        label: 'Contato',
        description:
          'Nome, e-mail, celular e o número anterior, se ele mudou. Servem para você entrar, receber avisos e proteger seu cadastro.',
      },
      identifiers: {
        label: 'Identificação',
        description:
          'CPF e os códigos do seu cadastro e deste celular. Servem para achar você na folha e entregar os avisos.',
      },
      usage: {
        label: 'Uso',
        description:
          'Seu perfil financeiro e as dicas que você leu. Servem para escolher as próximas dicas.',
      },
      diagnostics: {
        label: 'Diagnóstico',
        description:
          'Registros de acessos, de bloqueios e de falhas. Servem para barrar abusos e corrigir erros.',
      },
    },
    employerTitle: 'O que sua empresa vê',
    employerMessage:
      'Os valores a descontar na folha, com o tipo de cada pedido. Ela não vê para quem você pagou nem o seu perfil financeiro.',
  },
  deletion: {
    action: 'Excluir meu cadastro',
    offline: 'Conecte-se para excluir o cadastro.',
    owedTitle: 'Excluir não apaga o que você deve',
    outstanding: 'Você ainda deve',
    processing: 'Em processamento',
    owedMessage:
      'O valor sai dos seus próximos pagamentos ou da rescisão. O que não couber, você acerta com o suporte.',
    processingMessage:
      'Um pedido em processamento não é cancelado. Se o banco pagar, ele também é descontado.',
    unknownAmount:
      'Não dá para ver neste número se você deve algo. Se deve, a dívida continua.',
    showDates: 'Ver as datas no Extrato',
    erasedTitle: 'O que é apagado',
    erasedMessage:
      'Seu e-mail e senha, seus avisos, seu perfil financeiro, as dicas lidas e as contas que você não pagou pelo Fôlego.',
    keptTitle: 'O que continua',
    keptMessage:
      'Os dados que sua empresa envia, as antecipações e os boletos já pagos ficam registrados. O que falta descontar ainda sai do seu pagamento. Um novo cadastro não zera saldos nem limites.',
    confirmTitle: 'Excluir seu cadastro?',
    confirmMessage:
      'Não dá para desfazer. Você sai do Fôlego em todos os celulares.',
    confirmOwed: 'Você continua devendo {{amount}}.',
    confirm: 'Excluir de vez',
    unconfirmed: 'A exclusão não foi confirmada. {{reason}}',
  },
};
