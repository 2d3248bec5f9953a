import type { QuizProfile } from '@folego/core';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { AppText, Button, EmptyState, Screen } from '../../ui';

const PROFILE_ICONS = { saver: PiggyBank, balanced: Scale, indebted: LifeBuoy };

interface QuizResultProps {
  profile: QuizProfile;
  onOpenFeed: () => void;
}

export function QuizResult({ profile, onOpenFeed }: QuizResultProps) {
  const { t } = useTranslation('guidance');
  return (
    <Screen footer={<Button label={t('quiz.openFeed')} onPress={onOpenFeed} />}>
      <EmptyState
        icon={PROFILE_ICONS[profile]}
        title={t(`profiles.${profile}.name`)}
        message={t(`profiles.${profile}.description`)}
      />
      <AppText variant="detail" centered>
        {t('quiz.resultNote')}
      </AppText>
    </Screen>
  );
}
