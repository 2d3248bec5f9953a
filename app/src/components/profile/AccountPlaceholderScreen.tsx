import type { UseQueryResult } from '@tanstack/react-query';
import { SignOutLink, SupportLink } from '../auth';
import { QueryPlaceholder, Screen } from '../ui';

interface AccountPlaceholderScreenProps {
  query: UseQueryResult;
}

/** Shown between a sign-in and the first account response. */
export function AccountPlaceholderScreen({
  query,
}: AccountPlaceholderScreenProps) {
  return (
    <Screen
      variant="fullScreen"
      footer={
        (query.isError || query.isPaused) && (
          <>
            <SupportLink />
            <SignOutLink />
          </>
        )
      }
    >
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
