export const employment = {
  offline: 'Conecte-se para confirmar a empresa.',
  status: {
    active: 'Contrato ativo',
    suspended: 'Contrato suspenso',
    terminated: 'Contrato encerrado',
  },
  linkedStatus: '{{status}} · em uso agora',
  link: {
    title: 'Confirme sua empresa',
    oneMatch: 'Encontramos seu CPF e seu celular na folha desta empresa.',
    severalMatches:
      'Você está na folha de mais de uma empresa. Escolha uma agora; dá para trocar depois, no Perfil.',
    submit: 'Confirmar empresa',
  },
  notPartner: {
    title: 'Sua empresa ainda não é parceira',
    message:
      'Para antecipar e pagar contas, sua empresa precisa oferecer o Fôlego. As dicas já estão liberadas para você.',
    identityTitle: 'Sua empresa já oferece o Fôlego?',
    openGuidance: 'Ver as dicas',
  },
  lost: {
    title: 'Seu número mudou no cadastro da empresa',
    message:
      'Sua empresa não tem mais este celular no seu cadastro. Por isso, seus saldos e suas contas não aparecem aqui.',
    newPhoneTitle: 'Você trocou de número?',
    newPhoneMessage:
      'Entre com seu CPF e o número novo. Suas contas, sua senha e seu Extrato vão junto.',
    signInAgain: 'Usar o número novo',
    identityTitle: 'Não trocou? Avise o RH agora',
    otherEmployer:
      'A empresa que você usava não tem mais este celular no seu cadastro. Para usá-la, entre com o número novo. Se você não trocou de número, avise o RH agora.',
  },
  identity: {
    message: 'Confira com o RH se o celular no seu cadastro é este mesmo.',
    lastCheck: 'Última busca',
    checkAgain: 'Buscar de novo',
    checking: 'Buscando…',
  },
  offer: {
    title: 'Você tem um contrato ativo',
    message:
      'Encontramos um contrato ativo seu em {{employerName}}. Dá para voltar ao anterior no Perfil.',
    submit: 'Usar o contrato ativo',
  },
  switch: {
    message:
      'Cada empresa tem seus próprios saldos e limites. Aqui e no Extrato aparecem só as que têm este celular no seu cadastro.',
    identityTitle: 'Falta alguma empresa?',
    submit: 'Usar esta empresa',
  },
};
