import type { Article } from '@folego/core';
import { budgetingArticles } from './articles/budgeting';
import { debtArticles } from './articles/debt';
import { payrollArticles } from './articles/payroll';
import { savingArticles } from './articles/saving';

/** A slow rate, for reading on a phone with sums to follow. */
const WORDS_PER_MINUTE = 120;

export type CatalogArticle = Omit<Article, 'readAt'>;

/** A feed keeps this order among its tagged articles, and among the others. */
export const ARTICLE_CATALOG: CatalogArticle[] = [
  ...debtArticles,
  ...budgetingArticles,
  ...savingArticles,
  ...payrollArticles,
].map((source) => ({
  ...source,
  // A no-break space keeps the currency symbol on the same line as its amount.
  body: source.body.replaceAll('R$ ', 'R$\u00a0'),
  readingMinutes: Math.ceil(source.body.split(/\s+/).length / WORDS_PER_MINUTE),
}));
