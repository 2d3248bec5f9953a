export const lock = {
  title: 'App bloqueado',
  message: 'Use a biometria ou a senha do celular para continuar.',
  unlock: 'Desbloquear',
  promptTitle: 'Desbloquear o Fôlego',
  usePasscode: 'Usar a senha do celular',
  failures: {
    lockedOut:
      'Muitas tentativas. Bloqueie a tela, desbloqueie com a senha do celular e tente de novo.',
    noScreenLock:
      'Seu celular está sem bloqueio de tela. Crie uma senha nas configurações do celular, em Segurança (no iPhone, em Código), e tente de novo.',
    unavailable:
      'Não deu para pedir a biometria ou a senha do celular. Tente de novo.',
  },
};
