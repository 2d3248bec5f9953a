import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { ApiContext } from '../../hooks/useApi';
import { ServicesContext } from '../../hooks/useServices';
import { SessionContext } from '../../hooks/useSession';
import { AppNavigator } from '../../navigation/AppNavigator';
import { createPersistOptions } from '../../services/queryPersistence';
import type { Session } from '../../services/session/session';
import { AppLockProvider } from '../lock';
import { RequestTrackerProvider } from '../withdrawal';

interface SignedInAppProps {
  session: Session;
  isInitiallyLocked: boolean;
}

export function SignedInApp({ session, isInitiallyLocked }: SignedInAppProps) {
  const { api, services, queryClient } = session;
  const [persistOptions] = useState(() =>
    createPersistOptions(services.keyValueStore)
  );

  return (
    <SessionContext value={session}>
      <ServicesContext value={services}>
        <ApiContext value={api}>
          <PersistQueryClientProvider
            client={queryClient}
            persistOptions={persistOptions}
          >
            <AppLockProvider isInitiallyLocked={isInitiallyLocked}>
              <RequestTrackerProvider>
                <AppNavigator />
              </RequestTrackerProvider>
            </AppLockProvider>
          </PersistQueryClientProvider>
        </ApiContext>
      </ServicesContext>
    </SessionContext>
  );
}
