import { employeeEndpoints, scoreQuiz } from '@folego/core';
import type { ServerContext } from '../context';
import { ApiError } from '../errors/apiError';
import type { RouteRegistry } from '../http/routeRegistry';
import { ARTICLE_CATALOG } from './catalog';
import { buildArticleFeed } from './feed';
import {
  recordArticleRead,
  selectGuidanceState,
  updateProfileType,
} from './repository';

export function registerGuidanceRoutes(
  routes: RouteRegistry,
  { pool, clock }: ServerContext
): void {
  routes.addEmployeeRoute(employeeEndpoints.getArticles, async ({ session }) =>
    buildArticleFeed(await selectGuidanceState(pool, session.accountId))
  );

  routes.addEmployeeRoute(
    employeeEndpoints.markArticleRead,
    async ({ session, params: { id } }) => {
      if (!ARTICLE_CATALOG.some((article) => article.id === id))
        throw new ApiError('NOT_FOUND', `No article has id ${id}`);
      await recordArticleRead(pool, session.accountId, id, clock.getTime());
    }
  );

  routes.addEmployeeRoute(
    employeeEndpoints.submitQuiz,
    async ({ session, body }) => {
      const profileType = scoreQuiz(body.answers);
      await updateProfileType(pool, session.accountId, profileType);
      return buildArticleFeed(
        await selectGuidanceState(pool, session.accountId)
      );
    }
  );
}
