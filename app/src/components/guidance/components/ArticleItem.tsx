import type { Article } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText, Card, StatusBadge } from '../../ui';

interface ArticleItemProps {
  article: Article;
  onPress: () => void;
}

export function ArticleItem({ article, onPress }: ArticleItemProps) {
  const { t } = useTranslation('guidance');
  const isRead = article.readAt !== null;
  return (
    <Card onPress={onPress} style={styles.card}>
      <AppText variant="heading">{article.title}</AppText>
      <AppText variant="detail">{article.summary}</AppText>
      <View style={styles.footer}>
        <AppText variant="label" color={isRead ? 'secondaryText' : 'accent'}>
          {t('readingTime', { minutes: article.readingMinutes })}
        </AppText>
        {isRead && <StatusBadge label={t('read')} tone="success" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
});
