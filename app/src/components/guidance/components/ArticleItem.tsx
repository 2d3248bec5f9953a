import type { Article } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { AppText, Card, SplitRow, StatusBadge } from '../../ui';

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
      <SplitRow>
        <AppText variant="label" color={isRead ? 'secondaryText' : 'accent'}>
          {t('readingTime', { minutes: article.readingMinutes })}
        </AppText>
        {isRead && <StatusBadge label={t('read')} tone="success" />}
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
