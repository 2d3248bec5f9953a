import type { ArticleFeed, GuidanceCardData, ProfileType } from '@folego/core';
import { ARTICLE_CATALOG, type CatalogArticle } from './catalog';
import type { GuidanceState } from './repository';

export function buildArticleFeed({
  profileType,
  articleReads,
}: GuidanceState): ArticleFeed {
  return {
    profileType,
    articles: rankArticles(profileType).map((article) => ({
      readAt: articleReads[article.id] ?? null,
      ...article,
    })),
  };
}

/** Selects the feed's first unread article, or its first article once all are read. */
export function selectGuidanceCard({
  profileType,
  articleReads,
}: GuidanceState): GuidanceCardData | null {
  const articles = rankArticles(profileType);
  const article = articles.find(({ id }) => !articleReads[id]) ?? articles[0];
  if (!article) return null;
  const { id, title, readingMinutes } = article;
  return { id, title, readingMinutes };
}

function rankArticles(profileType: ProfileType): CatalogArticle[] {
  const isTagged = (article: CatalogArticle) =>
    article.profileTags.includes(profileType);
  return [
    ...ARTICLE_CATALOG.filter(isTagged),
    ...ARTICLE_CATALOG.filter((article) => !isTagged(article)),
  ];
}
