import type { UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../../hooks/useSession';
import { SignOutLink, SupportLink } from '../auth';
import { QueryPlaceholder, Screen } from '../ui';

interface AccountPlaceholderScreenProps {
  query: UseQueryResult;
}

/** Shown between a sign-in and the first account response. */
export function AccountPlaceholderScreen({
  query,
}: AccountPlaceholderScreenProps) {
  const { signOut } = useSession();
  return (
    <Screen
      variant="fullScreen"
      footer={
        (query.isError || query.isPaused) && (
          <>
            <SupportLink />
            <SignOutLink onConfirm={() => signOut('requested')} />
          </>
        )
      }
    >
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
