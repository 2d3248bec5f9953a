export const payments = {
  next: {
    title: 'Próximo pagamento',
    showAll: 'Ver todos',
    paycheck: '{{dueDate}}, cerca\u00a0de',
    instalment: 'Parcela do 13º {{dueDate}}, cerca\u00a0de',
  },
  earnings: {
    netSalary: 'Salário líquido',
    daysNotWorked: 'Dias não trabalhados',
    prepaid: 'Vale ou férias, pagos à parte',
    commissions: 'Comissões confirmadas',
    commissionTaxes: 'INSS e IR das comissões',
    otherEarnings: 'Outros ganhos',
    thirteenthHalf: 'Metade do 13º',
    thirteenthRemainder: 'Restante do 13º',
    thirteenthTaxes: 'Impostos e descontos',
  },
  deductions: {
    salary: 'Salário antecipado',
    thirteenth: '13º antecipado',
    commission: 'Comissões antecipadas',
    billPayment: 'Contas pagas',
    carriedOver: 'Falta descontar de meses anteriores',
    previousShortfall: 'Não cabe no pagamento anterior',
    thisWithdrawal: 'Esta antecipação',
  },
  shortfall: '{{amount}} não cabem neste pagamento e serão descontados depois.',
  fees_zero: 'Tarifas em {{year}}',
  fees_one: 'Tarifas em {{year}} ({{count}} antecipação)',
  fees_other: 'Tarifas em {{year}} ({{count}} antecipações)',
  disclaimer:
    'São estimativas, sem novas faltas. O valor certo vem no seu holerite.',
  offline: 'Os valores podem ter mudado.',
  warnings: {
    suspended:
      'Seu contrato está suspenso, então você pode receber menos do que estimamos aqui.',
    staleData:
      'Os dados da sua empresa estão atrasados, então as estimativas podem estar erradas.',
  },
  empty: {
    title: 'Nenhum pagamento estimado',
    terminated:
      'Seu contrato foi encerrado. O RH informa o valor e a data da rescisão.',
    invalidData:
      'O salário que sua empresa informou parece incorreto. As estimativas voltam assim que ela corrigir.',
    beforeAdmission:
      'Seus pagamentos aparecem aqui a partir do mês da sua admissão.',
  },
};
