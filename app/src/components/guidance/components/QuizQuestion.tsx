import {
  QUIZ_PROFILES,
  QUIZ_QUESTION_IDS,
  type QuizProfile,
  type QuizQuestionId,
} from '@folego/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText, ProgressBar, RadioOption, useAnnouncement } from '../../ui';

interface QuizQuestionProps {
  questionId: QuizQuestionId;
  answer: QuizProfile | undefined;
  disabled: boolean;
  onAnswer: (answer: QuizProfile) => void;
}

export function QuizQuestion({
  questionId,
  answer,
  disabled,
  onAnswer,
}: QuizQuestionProps) {
  const { t } = useTranslation('guidance');
  const number = QUIZ_QUESTION_IDS.indexOf(questionId) + 1;
  const total = QUIZ_QUESTION_IDS.length;
  const progressText = t('quiz.progress', { number, total });
  const questionText = t(`quiz.questions.${questionId}.text`);

  // Each question replaces the previous one with no navigation, which a screen reader would not notice.
  useAnnouncement(`${progressText}. ${questionText}`);

  return (
    <>
      <AppText variant="detail">{progressText}</AppText>
      <ProgressBar value={number} max={total} label={progressText} />
      <AppText variant="title" role="heading" style={styles.question}>
        {questionText}
      </AppText>
      <View role="radiogroup" aria-label={questionText} style={styles.options}>
        {QUIZ_PROFILES.map((option) => (
          <RadioOption
            key={option}
            label={t(`quiz.questions.${questionId}.${option}`)}
            selected={option === answer}
            disabled={disabled}
            onPress={() => onAnswer(option)}
          />
        ))}
      </View>
      {number === 1 && <AppText variant="detail">{t('quiz.hint')}</AppText>}
    </>
  );
}

const styles = StyleSheet.create({
  question: { marginVertical: spacing.sm },
  options: { gap: spacing.md },
});
