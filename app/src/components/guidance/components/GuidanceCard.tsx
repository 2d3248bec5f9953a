import type { GuidanceCardData } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AppNavigation } from '../../../navigation/routes';
import { colors, sizes, spacing } from '../../../theme';
import { Card, RowLabel } from '../../ui';
import { useUnsentReadSync } from '../hooks/useArticleFeed';

interface GuidanceCardProps {
  card: GuidanceCardData;
}

export function GuidanceCard({ card }: GuidanceCardProps) {
  const { t } = useTranslation('guidance');
  const navigation = useNavigation<AppNavigation>();
  useUnsentReadSync();
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('Article', { articleId: card.id })}
    >
      <Lightbulb size={sizes.icon} color={colors.accent} />
      <RowLabel
        label={card.title}
        description={t('readingTime', { minutes: card.readingMinutes })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
