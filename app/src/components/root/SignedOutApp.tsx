import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { ApiContext } from '../../hooks/useApi';
import { useSettings } from '../../hooks/useSettings';
import { AuthNavigator } from '../../navigation/AuthNavigator';
import { createApiClient } from '../../services/apiClient';
import { createQueryClient } from '../../services/queryClient';
import { SignInContext, type SignInContextValue } from '../auth';

export function SignedOutApp(props: SignInContextValue) {
  const { apiUrl } = useSettings();
  const [api] = useState(() => createApiClient(apiUrl));
  const [queryClient] = useState(createQueryClient);

  return (
    <SignInContext value={props}>
      <ApiContext value={api}>
        <QueryClientProvider client={queryClient}>
          <AuthNavigator />
        </QueryClientProvider>
      </ApiContext>
    </SignInContext>
  );
}
