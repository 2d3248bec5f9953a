import type { Article, ArticleFeed } from '@folego/core';
import { FlashList } from '@shopify/flash-list';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText, EmptyState, useRefreshControl } from '../../ui';
import { ArticleItem } from './ArticleItem';

type SectionName = 'introductory' | 'tailored' | 'other';
type Row = SectionName | Article;

interface ArticleListProps {
  feed: ArticleFeed;
  header: ReactNode;
  onArticlePress: (articleId: string) => void;
  onRefresh: () => Promise<unknown>;
}

/** Keeps the server's order, and inserts a section name wherever the section changes. */
function buildRows({ articles, profileType }: ArticleFeed): Row[] {
  const taggedSection = profileType === 'unknown' ? 'introductory' : 'tailored';
  const rows: Row[] = [];
  let currentSection: SectionName | undefined;
  for (const article of articles) {
    const section = article.profileTags.includes(profileType)
      ? taggedSection
      : 'other';
    if (section !== currentSection) rows.push(section);
    rows.push(article);
    currentSection = section;
  }
  return rows;
}

export function ArticleList({
  feed,
  header,
  onArticlePress,
  onRefresh,
}: ArticleListProps) {
  const { t } = useTranslation('guidance');
  const refreshControl = useRefreshControl(onRefresh);

  const renderRow = (row: Row) =>
    typeof row === 'string' ? (
      <AppText variant="heading" role="heading" style={styles.sectionTitle}>
        {t(`sections.${row}`)}
      </AppText>
    ) : (
      <View style={styles.item}>
        <ArticleItem article={row} onPress={() => onArticlePress(row.id)} />
      </View>
    );

  return (
    <FlashList
      data={buildRows(feed)}
      renderItem={({ item }) => renderRow(item)}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      // By default the list would follow its first visible article when the quiz reorders the feed.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <EmptyState
          icon={Lightbulb}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      }
      contentContainerStyle={styles.content}
      indicatorStyle="white"
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingVertical: spacing.md },
  header: { gap: spacing.md },
  sectionTitle: { paddingTop: spacing.xl },
  item: { paddingTop: spacing.md },
});
