import type { Tokens } from '@folego/core';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import {
  createSession,
  type Session,
  type SignOutReason,
} from '../../../services/session/session';
import {
  readStoredSession,
  writeStoredSession,
} from '../../../services/session/sessionStorage';

type SessionState =
  | { status: 'restoring' }
  | { status: 'failed'; error: unknown }
  | { status: 'signedOut'; reason: SignOutReason | null }
  | { status: 'signedIn'; session: Session; isRestored: boolean };

export function useSessionState() {
  const deviceServices = useServices();
  const { apiUrl } = useSettings();
  const [state, setState] = useState<SessionState>({ status: 'restoring' });

  const startSession = useCallback(
    (tokens: Tokens, { isRestored }: { isRestored: boolean }) => {
      const session = createSession({
        apiUrl,
        deviceServices,
        tokens,
        onSignOut: (reason) => setState({ status: 'signedOut', reason }),
      });
      setState({ status: 'signedIn', session, isRestored });
    },
    [apiUrl, deviceServices]
  );

  useEffect(() => {
    readStoredSession(deviceServices).then(
      (tokens) => {
        if (tokens) startSession(tokens, { isRestored: true });
        else setState({ status: 'signedOut', reason: null });
      },
      (error: unknown) => setState({ status: 'failed', error })
    );
  }, [deviceServices, startSession]);

  async function signIn(tokens: Tokens) {
    await writeStoredSession(deviceServices, tokens);
    startSession(tokens, { isRestored: false });
  }

  return { state, signIn };
}
