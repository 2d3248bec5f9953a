import { z } from 'zod';

/** In the order in which the quiz asks them. */
export const QUIZ_QUESTION_IDS = [
  'monthEnd',
  'expenseTracking',
  'overdueBills',
  'creditCard',
  'instalments',
  'emergency',
  'savingHabit',
  'thirteenthUse',
] as const;
export type QuizQuestionId = (typeof QUIZ_QUESTION_IDS)[number];

/** Each question has one option per profile, identified by that profile. */
export const QUIZ_PROFILES = ['saver', 'balanced', 'indebted'] as const;
export type QuizProfile = (typeof QUIZ_PROFILES)[number];

export const quizAnswersSchema = z.record(
  z.enum(QUIZ_QUESTION_IDS),
  z.enum(QUIZ_PROFILES)
);
export type QuizAnswers = z.infer<typeof quizAnswersSchema>;

const POINTS_BY_OPTION = { saver: 2, balanced: 1, indebted: 0 };
const MAX_INDEBTED_SCORE = 5;
const MIN_SAVER_SCORE = 12;

/** Their `indebted` option reports an existing debt, which good habits do not offset. */
const DEBT_QUESTION_IDS: QuizQuestionId[] = [
  'overdueBills',
  'creditCard',
  'instalments',
];
const MIN_INDEBTED_DEBT_COUNT = 2;

export function scoreQuiz(answers: QuizAnswers): QuizProfile {
  const score = QUIZ_QUESTION_IDS.reduce(
    (sum, id) => sum + POINTS_BY_OPTION[answers[id]],
    0
  );
  const debtCount = DEBT_QUESTION_IDS.filter(
    (id) => answers[id] === 'indebted'
  ).length;

  if (score <= MAX_INDEBTED_SCORE || debtCount >= MIN_INDEBTED_DEBT_COUNT)
    return 'indebted';
  return score >= MIN_SAVER_SCORE && debtCount === 0 ? 'saver' : 'balanced';
}
