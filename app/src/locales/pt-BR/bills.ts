export const bills = {
  title: 'Contas',
  add: 'Adicionar conta',
  offline:
    'Última atualização: {{dateTime}}. O que você salvar fica no celular até a conexão voltar.',
  empty: {
    title: 'Nenhuma conta a pagar',
    message:
      'Cadastre luz, aluguel ou internet e a gente avisa antes de vencer.',
  },
  groups: {
    overdue: 'Vencidas',
    dueSoon: 'Vencem em até 7 dias',
    later: 'Mais adiante',
  },
  due: {
    yesterday: 'venceu ontem',
    past: 'venceu em {{date}}',
    today: 'vence hoje',
    tomorrow: 'vence amanhã',
    future: 'vence em {{date}}',
    paying: 'em pagamento',
  },
  monthly: 'mensal',
  upcoming: { title: 'Próximas contas', showAll: 'Ver todas' },
  categories: {
    housing: 'Moradia',
    utilities: 'Água, luz e gás',
    phone: 'Telefone e internet',
    education: 'Educação',
    other: 'Outras',
  },
  drafts: {
    title: 'Rascunhos',
    pending: 'Aguardando conexão para salvar',
    refused: 'Não foi salva. {{reason}}',
  },
  editor: {
    newTitle: 'Nova conta',
    editTitle: 'Editar conta',
    offline: 'Pode salvar: a conta fica no celular até a conexão voltar.',
    payee: 'Nome da conta',
    payeePlaceholder: 'Ex.: Energia',
    amount: 'Valor',
    dueDate: 'Vencimento',
    dueDatePlaceholder: 'Escolher data',
    encoded: 'Definido pelo boleto',
    category: 'Categoria',
    reminder: 'Lembrete',
    reminderDays_zero: 'Só no dia',
    reminderDays_one: '1 dia antes',
    reminderDays_other: '{{count}} dias antes',
    reminderHint: 'Avisamos às 9h, e também no vencimento.',
    remindersOff: 'Os avisos de vencimento estão desligados no Perfil.',
    recurrence: 'Repetir todo mês',
    recurrenceHint: 'Ao pagar, criamos a do mês seguinte.',
    done: 'OK',
    save: 'Salvar',
    invalidBoleto: 'Para salvar, confira o código do boleto.',
  },
  fieldErrors: {
    payeeRequired: 'Dê um nome para a conta',
    amountRequired: 'Digite o valor da conta',
    amountMalformed: 'Use vírgula só para os centavos, como em 1.234,56',
    amountTooHigh: 'O valor máximo é {{maximum}}',
    dueDateRequired: 'Escolha a data de vencimento',
    dueDateOutOfRange: 'Confira o ano do vencimento',
    summary: 'Confira os campos destacados',
  },
  unsavedChanges: {
    title: 'Sair sem salvar?',
    message: 'O que você preencheu será perdido.',
    confirm: 'Sair sem salvar',
    cancel: 'Continuar aqui',
  },
  unsentLine: {
    title: 'Sair sem pagar?',
    message: 'O código que você informou não fica salvo.',
    confirm: 'Sair sem pagar',
  },
  billDeletion: {
    shortAction: 'Excluir',
    action: 'Excluir esta conta',
    title: 'Excluir a conta “{{payee}}”?',
    message: 'A conta sai da lista e os lembretes dela são cancelados.',
    confirm: 'Sim, excluir',
  },
  draftDeletion: {
    shortAction: 'Descartar',
    action: 'Descartar rascunho',
    title: 'Descartar o rascunho “{{payee}}”?',
    message: 'O que você preencheu nele será perdido.',
    confirm: 'Sim, descartar',
  },
  boleto: {
    label: 'Código do boleto',
    placeholder: 'Os 47 ou 48 números do boleto',
    optionalHint: 'Opcional. Você pode informar na hora de pagar.',
    requiredHint: 'Para pagar por aqui, informe o boleto desta conta.',
    progress: '{{digitCount}} de {{expectedCount}} números',
    valid: 'Boleto de {{amount}}. Confira o valor.',
    validWithoutAmount: 'Código válido, mas ele não informa o valor.',
    errors: {
      LENGTH:
        'O código precisa ter {{expectedCount}} números, e este tem {{digitCount}}',
      FORMAT: 'Esse código não é de um boleto. Confira os primeiros números.',
      CHECK_DIGIT: 'Algum número está errado: o dígito verificador não confere',
    },
    scan: 'Escanear',
    paste: 'Colar',
    copy: 'Copiar código',
    copied: 'Código copiado',
    clear: 'Apagar código',
    clipboardEmpty:
      'Não há código para colar. Copie os números do boleto e tente de novo.',
    cameraDenied:
      'Sem acesso à câmera. Digite ou cole o código, ou libere a câmera nas configurações.',
    openSettings: 'Abrir configurações',
  },
  scanner: {
    title: 'Escanear boleto',
    instruction:
      'Vire o celular de lado e encaixe o código de barras inteiro na moldura.',
    typeInstead: 'Digitar o código',
  },
  payment: {
    title: 'Pagar conta',
    detailsTitle: 'Detalhes da conta',
    sourceTitle: 'Pagar com seu salário',
    available: 'Salário disponível',
    fee: 'Tarifa',
    noFee: 'Sem tarifa',
    deduction: '{{amount}} serão descontados {{payroll}}.',
    confirm: 'Confirmar pagamento',
    exceedsAvailable: 'O valor excede o salário disponível ({{available}})',
    amountDiffers:
      'Você salvou esta conta com {{saved}}, mas o boleto é de {{encoded}}. Vamos pagar o valor do boleto.',
    amountNotEncoded:
      'Este boleto não informa o valor. Vamos pagar {{saved}}; para mudar, edite a conta.',
    overdue:
      'O valor não inclui juros nem multa, e o banco pode recusar um boleto vencido.',
    pendingEdit:
      'Você editou esta conta, mas a mudança ainda não foi salva. Espere os novos dados aparecerem antes de pagar.',
    processing: 'O pagamento desta conta está em processamento.',
    openActivity: 'Acompanhar no Extrato',
  },
  markPaid: {
    action: 'Marcar como paga',
    description: 'Se você pagou de outro jeito',
    title: 'Você já pagou a conta “{{payee}}”?',
    messages: {
      none: 'A conta sai da lista e os lembretes param. Nada é descontado do seu salário.',
      monthly:
        'A conta sai da lista e criamos a do mês seguinte. Nada é descontado do seu salário.',
    },
    confirm: 'Sim, já paguei',
  },
  missing: {
    title: 'Essa conta não está mais em aberto',
    message:
      'Ela já foi paga ou excluída. O que você pagou pelo Fôlego fica no Extrato.',
  },
};
