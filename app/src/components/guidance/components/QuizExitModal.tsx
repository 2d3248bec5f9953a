import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationModal } from '../../ui';

interface QuizExitModalProps {
  hasUnsavedAnswers: boolean;
}

/** Intercepts leaving the screen while `hasUnsavedAnswers`, and asks first. */
export function QuizExitModal({ hasUnsavedAnswers }: QuizExitModalProps) {
  const { t } = useTranslation('guidance');
  const navigation = useNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedAnswers, ({ data }) => setExitAction(data.action));

  const handleConfirm = () => {
    setExitAction(null);
    if (exitAction) navigation.dispatch(exitAction);
  };

  return (
    <ConfirmationModal
      visible={exitAction !== null}
      title={t('quiz.exit.title')}
      message={t('quiz.exit.message')}
      confirmLabel={t('quiz.exit.confirm')}
      cancelLabel={t('quiz.exit.cancel')}
      destructive
      onConfirm={handleConfirm}
      onCancel={() => setExitAction(null)}
    />
  );
}
