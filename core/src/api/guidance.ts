import { z } from 'zod';
import { timestampSchema } from '../fields';
import { QUIZ_PROFILES, quizAnswersSchema } from '../guidance/quiz';
import type { EndpointTable } from './endpoint';

export const profileTypeSchema = z.enum([...QUIZ_PROFILES, 'unknown']);
export type ProfileType = z.infer<typeof profileTypeSchema>;

export const guidanceCardSchema = z.object({
  id: z.string(),
  title: z.string(),
  readingMinutes: z.int(),
});
export type GuidanceCardData = z.infer<typeof guidanceCardSchema>;

const articleSchema = guidanceCardSchema.extend({
  summary: z.string(),
  body: z.string().describe('Markdown, in Brazilian Portuguese'),
  profileTags: z.array(profileTypeSchema),
  readAt: timestampSchema.nullable(),
});
export type Article = z.infer<typeof articleSchema>;

const articleFeedSchema = z.object({
  profileType: profileTypeSchema,
  articles: z.array(articleSchema),
});
export type ArticleFeed = z.infer<typeof articleFeedSchema>;

export const guidanceEndpoints = {
  getArticles: {
    method: 'get',
    path: '/articles',
    summary:
      "List every article, those tagged with the account's profile first.",
    status: 200,
    response: articleFeedSchema,
  },
  markArticleRead: {
    method: 'put',
    path: '/articles/:id/read',
    summary: 'Mark an article as read. A repeat keeps the first readAt.',
    params: z.object({ id: z.string().max(100) }),
    status: 204,
  },
  submitQuiz: {
    method: 'post',
    path: '/quiz',
    summary: 'Score the 8 answers, store the profile and return its feed.',
    body: z.object({ answers: quizAnswersSchema }),
    status: 200,
    response: articleFeedSchema,
  },
} as const satisfies EndpointTable;
