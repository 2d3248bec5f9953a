import type { ArticleFeed } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import {
  AppText,
  Button,
  Card,
  ProgressBar,
  SplitRow,
  TextLink,
} from '../../ui';

interface FinancialProfileCardProps {
  feed: ArticleFeed;
  onOpenQuiz: () => void;
}

/** Invites the user to the quiz, or shows its result and the reading progress. */
export function FinancialProfileCard({
  feed: { profileType, articles },
  onOpenQuiz,
}: FinancialProfileCardProps) {
  const { t } = useTranslation('guidance');

  if (profileType === 'unknown') {
    return (
      <Card prominent style={styles.card}>
        <View style={styles.texts}>
          <AppText variant="subtitle" role="heading">
            {t('invitation.title')}
          </AppText>
          <AppText variant="detail">{t('invitation.message')}</AppText>
        </View>
        <Button label={t('invitation.action')} onPress={onOpenQuiz} />
      </Card>
    );
  }

  const readCount = articles.filter(({ readAt }) => readAt).length;
  const totalCount = articles.length;
  const progressText = t('readProgress', { readCount, totalCount });
  return (
    <Card prominent style={styles.card}>
      <View accessible style={styles.texts}>
        <AppText variant="detail">{t('profileLabel')}</AppText>
        <AppText variant="subtitle">
          {t(`profiles.${profileType}.name`)}
        </AppText>
      </View>
      <ProgressBar value={readCount} max={totalCount} label={progressText} />
      <SplitRow>
        <AppText variant="detail">{progressText}</AppText>
        <TextLink label={t('retakeQuiz')} onPress={onOpenQuiz} compact />
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  texts: { gap: spacing.xs },
});
