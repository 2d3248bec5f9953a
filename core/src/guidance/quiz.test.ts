import { QUIZ_QUESTION_IDS, quizAnswersSchema, scoreQuiz } from './quiz';

function buildAnswers(option, overrides = {}) {
  const entries = QUIZ_QUESTION_IDS.map((id) => [id, option]);
  return { ...Object.fromEntries(entries), ...overrides };
}

test.each(['saver', 'balanced', 'indebted'])(
  '8 %s answers give that profile',
  (option) => {
    expect(scoreQuiz(buildAnswers(option))).toBe(option);
  }
);

test.each([
  [
    5,
    'indebted',
    { monthEnd: 'indebted', emergency: 'indebted', savingHabit: 'indebted' },
  ],
  [6, 'balanced', { monthEnd: 'indebted', emergency: 'indebted' }],
  [
    11,
    'balanced',
    { monthEnd: 'saver', emergency: 'saver', savingHabit: 'saver' },
  ],
  [
    12,
    'saver',
    {
      monthEnd: 'saver',
      emergency: 'saver',
      savingHabit: 'saver',
      creditCard: 'saver',
    },
  ],
])('a score of %i gives %s', (_score, expectedProfile, overrides) => {
  expect(scoreQuiz(buildAnswers('balanced', overrides))).toBe(expectedProfile);
});

test('one existing debt rules out saver whatever the score', () => {
  expect(scoreQuiz(buildAnswers('saver', { creditCard: 'indebted' }))).toBe(
    'balanced'
  );
});

test('two existing debts give indebted whatever the score', () => {
  const debts = { creditCard: 'indebted', overdueBills: 'indebted' };
  expect(scoreQuiz(buildAnswers('saver', debts))).toBe('indebted');
});

test.each([
  ['a missing answer', { emergency: undefined }],
  ['an unknown option', { emergency: 'unknown' }],
  ['an unknown question', { lottery: 'saver' }],
])('the schema rejects %s', (_name, overrides) => {
  const answers = buildAnswers('saver', overrides);
  expect(quizAnswersSchema.safeParse(answers).success).toBe(false);
});
