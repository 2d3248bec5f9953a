/** A key may be extended, as in `[...queryKeys.activity, status]`. */
export const queryKeys = {
  account: ['account'],
  matchedEmployments: ['matchedEmployments'],
  home: ['home'],
  commissions: ['commissions'],
  activity: ['activity'],
  bills: ['bills'],
  articles: ['articles'],
  alerts: ['alerts'],
  withdrawal: (id: string) => ['withdrawal', id] as const,
} as const;
