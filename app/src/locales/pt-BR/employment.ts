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
  identity: {
    message: 'Confira com o RH se o celular no seu cadastro é este mesmo.',
    lastCheck: 'Última busca',
    checkAgain: 'Buscar de novo',
    checking: 'Buscando…',
  },
  switch: {
    message:
      'Cada empresa tem seus próprios saldos e limites. O Extrato mostra os pedidos de todas.',
    identityTitle: 'Falta alguma empresa?',
    submit: 'Usar esta empresa',
  },
};
