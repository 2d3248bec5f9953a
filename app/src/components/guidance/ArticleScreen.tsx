import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AppScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { AppText, EmptyState, QueryPlaceholder, Screen } from '../ui';
import { ArticleBody } from './components/ArticleBody';
import { GuidanceCard } from './components/GuidanceCard';
import { useArticleFeed } from './hooks/useArticleFeed';
import { useMarkAsRead } from './hooks/useMarkAsRead';

export function ArticleScreen({
  navigation,
  route,
}: AppScreenProps<'Article'>) {
  const { t } = useTranslation('guidance');
  const { articleId } = route.params;
  const query = useArticleFeed(articleId);
  const articles = query.data?.articles ?? [];
  const article = articles.find(({ id }) => id === articleId);
  useMarkAsRead(article);

  if (!article) {
    // Home can name an article that is newer than the cached feed.
    const isFeedCurrent = query.isSuccess && query.fetchStatus === 'idle';
    const openFeed = () => navigation.popTo('MainTabs', { screen: 'Guidance' });
    return (
      <Screen>
        {isFeedCurrent ? (
          <EmptyState
            icon={Lightbulb}
            title={t('notFound.title')}
            message={t('notFound.message')}
            action={{ label: t('notFound.action'), onPress: openFeed }}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </Screen>
    );
  }

  const nextArticle = articles.find(
    ({ id, readAt }) => id !== article.id && !readAt
  );
  return (
    // The key starts each article scrolled to the top.
    <Screen key={article.id}>
      <View style={styles.header}>
        <AppText variant="title" role="heading">
          {article.title}
        </AppText>
        <AppText variant="detail">
          {t('readingTime', { minutes: article.readingMinutes })}
        </AppText>
      </View>
      <ArticleBody markdown={article.body} />
      {nextArticle && (
        <View style={styles.nextArticle}>
          <AppText variant="label" color="secondaryText" role="heading">
            {t('nextArticle')}
          </AppText>
          <GuidanceCard card={nextArticle} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  nextArticle: { gap: spacing.sm, marginVertical: spacing.md },
});
