export const auth = {
  signIn: 'Entrar',
  offline: 'Conecte-se para entrar.',
  securityHold:
    'Sua empresa mudou o celular do seu cadastro. Por segurança, essa ação fica bloqueada até {{time}}.',
  welcome: {
    headline: 'Você já trabalhou.\nReceba quando precisar.',
    summary:
      'Um benefício da sua empresa para quando a conta chega antes do pagamento.',
    features: {
      advance: {
        label: 'Antecipe salário, 13º e comissões',
        description: 'Você vê a tarifa antes, e o valor é descontado na folha.',
      },
      bills: {
        label: 'Organize e pague suas contas',
        description: 'Com aviso antes do vencimento.',
      },
      guidance: {
        label: 'Cuide do seu dinheiro',
        description: 'Dicas curtas para o seu momento.',
      },
    },
    signInWithSms: 'Entrar com CPF e celular',
    signInWithPassword: 'Entrar com e-mail e senha',
    signOutReasons: {
      accountDeleted: 'Seu cadastro foi excluído.',
      signedInElsewhere:
        'Seu cadastro foi aberto em outro celular. Se não foi você, fale agora com o suporte.',
      passwordChanged:
        'Sua senha foi alterada em outro celular. Se não foi você, fale agora com o suporte.',
      phoneChanged:
        'Seu cadastro passou para o novo número que sua empresa informou. Entre com ele. Se você não trocou de número, fale agora com o RH ou com o suporte.',
      blocked:
        'O suporte encerrou seu acesso por segurança. Entre de novo com CPF e celular.',
    },
  },
  fields: {
    cpf: 'CPF',
    phone: 'Celular',
    email: 'E-mail',
    password: 'Senha',
    showPassword: 'Mostrar senha',
    hidePassword: 'Esconder senha',
  },
  validation: {
    cpfIncomplete: 'Digite os 11 números do CPF.',
    cpfInvalid: 'CPF inválido. Confira os números.',
    phoneInvalid: 'Digite o DDD e os 9 números do celular.',
    codeIncomplete: 'Digite os 6 números do código.',
    emailInvalid: 'Digite o e-mail completo, como nome@exemplo.com.',
    passwordMissing: 'Digite sua senha.',
    passwordTooShort: 'A senha precisa ter pelo menos {{length}} caracteres.',
    passwordTooLong: 'A senha pode ter até {{length}} caracteres.',
  },
  sms: {
    instructions:
      'Vamos enviar um código por SMS. O primeiro acesso também é por aqui.',
    phoneHint: 'Com DDD. Use o número que você informou ao RH.',
    submit: 'Receber código',
  },
  code: {
    sentTo: 'Enviamos um SMS para',
    changePhone: 'Corrigir o número',
    label: 'Código de 6 números',
    hint: 'O código vale por 5 minutos. Não passe para ninguém.',
    sentHint: 'Código enviado. Ele vale por 5 minutos.',
    dailyLimitReached:
      'Foram muitos códigos errados. Espere até 24 horas ou fale com o suporte.',
    resend: 'Reenviar código',
    resendDelay: 'Reenviar código em {{seconds}} s',
  },
  password: {
    forgottenTitle: 'Esqueceu ou ainda não tem senha?',
    forgottenMessage:
      'Entre com um código por SMS e crie uma senha nova no Perfil.',
    ambiguous:
      'Esse e-mail e essa senha foram salvos em mais de um cadastro. Entre com um código por SMS e crie outra senha.',
    useSms: 'Entrar com código por SMS',
  },
  verification: {
    title: 'Confirme que é você',
    message:
      'Por segurança, precisamos do código enviado por SMS para {{phone}}.',
    submit: 'Confirmar código',
  },
  signOut: {
    action: 'Sair do Fôlego',
    title: 'Sair neste celular?',
    message:
      'Os lembretes param e os rascunhos são apagados. Suas contas e seu Extrato continuam guardados.',
    confirm: 'Sair',
  },
  support: {
    action: 'Falar com o suporte',
    failure: 'Não deu para abrir o suporte. O endereço é {{supportUrl}}',
  },
};
