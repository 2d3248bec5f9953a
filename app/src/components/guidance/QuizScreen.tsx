import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../hooks/useErrorTranslator';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AppScreenProps } from '../../navigation/routes';
import {
  Button,
  InlineError,
  OfflineBanner,
  Screen,
  TextLink,
  UnsavedChangesGuard,
} from '../ui';
import { QuizQuestion } from './components/QuizQuestion';
import { QuizResult } from './components/QuizResult';
import { useQuiz } from './hooks/useQuiz';

export function QuizScreen({ navigation }: AppScreenProps<'Quiz'>) {
  const { t } = useTranslation('guidance');
  const translateError = useErrorTranslator();
  const isOnline = useIsOnline();
  const quiz = useQuiz();
  const { submission, previousQuestionId, nextQuestionId } = quiz;

  const profileType = submission.data?.profileType ?? 'unknown';
  if (profileType !== 'unknown') {
    return <QuizResult profile={profileType} onOpenFeed={navigation.goBack} />;
  }

  const footer = (
    <>
      <InlineError
        message={submission.error && translateError(submission.error)}
        centered
      />
      {nextQuestionId ? (
        <Button
          label={t('quiz.next')}
          disabled={!quiz.answer}
          onPress={() => quiz.openQuestion(nextQuestionId)}
        />
      ) : (
        <Button
          label={t('quiz.submit')}
          disabled={!quiz.answer || !isOnline}
          busy={submission.isPending}
          onPress={submission.mutate}
        />
      )}
    </>
  );

  return (
    <>
      {/* The key starts each question scrolled to the top. */}
      <Screen key={quiz.questionId} footer={footer}>
        <OfflineBanner message={t('quiz.offlineMessage')} />
        <QuizQuestion
          questionId={quiz.questionId}
          answer={quiz.answer}
          disabled={submission.isPending}
          onAnswer={quiz.selectAnswer}
        />
        {previousQuestionId && (
          <TextLink
            label={t('quiz.previous')}
            centered
            disabled={submission.isPending}
            onPress={() => quiz.openQuestion(previousQuestionId)}
          />
        )}
      </Screen>
      <UnsavedChangesGuard
        hasUnsavedChanges={quiz.hasUnsavedAnswers}
        title={t('quiz.exit.title')}
        message={t('quiz.exit.message')}
        confirmLabel={t('quiz.exit.confirm')}
        cancelLabel={t('quiz.exit.cancel')}
      />
    </>
  );
}
