import { useTranslation } from 'react-i18next';
import type { TabScreenProps } from '../../navigation/routes';
import {
  OfflineBanner,
  QueryPlaceholder,
  RefreshFailedBanner,
  Screen,
  ScreenTitle,
} from '../ui';
import { ArticleList } from './components/ArticleList';
import { FinancialProfileCard } from './components/FinancialProfileCard';
import { useArticleFeed } from './hooks/useArticleFeed';

export function GuidanceScreen({ navigation }: TabScreenProps<'Guidance'>) {
  const { t } = useTranslation('guidance');
  const query = useArticleFeed();
  const title = <ScreenTitle title={t('title')} subtitle={t('subtitle')} />;

  if (!query.data) {
    return (
      <Screen variant="tab">
        {title}
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }

  return (
    <Screen variant="tab" scrollable={false}>
      <ArticleList
        feed={query.data}
        header={
          <>
            {title}
            <OfflineBanner message={t('offlineMessage')} />
            <RefreshFailedBanner query={query} />
            <FinancialProfileCard
              feed={query.data}
              onOpenQuiz={() => navigation.navigate('Quiz')}
            />
          </>
        }
        onArticlePress={(articleId) =>
          navigation.navigate('Article', { articleId })
        }
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
