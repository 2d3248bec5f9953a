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
  },
  blockedCaptions: {
    SECURITY_HOLD: 'Bloqueio de segurança',
    PAYROLL_DATA_STALE: 'Dados da folha atrasados',
    PAYROLL_DATA_INVALID: 'Salário em conferência',
    BENEFITS_PAUSED: 'Em pausa',
    PAYROLL_CUTOFF: 'Folha em fechamento',
    LIMIT_REACHED: 'Limite atingido',
  },
  noBenefits: {
    title: 'Nenhuma antecipação liberada',
    message:
      'Sua empresa não oferece antecipações no momento. Você pode organizar suas contas e ler as dicas.',
  },
};
