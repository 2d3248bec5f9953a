import { useSessionState } from './hooks/useSessionState';
import { SignedInApp } from './SignedInApp';
import { SignedOutApp } from './SignedOutApp';

export function SessionRouter() {
  const { state, signIn } = useSessionState();
  switch (state.status) {
    case 'restoring':
      return null;
    case 'failed':
      // An unreadable store is not a sign-out: the error boundary offers another attempt.
      throw state.error;
    case 'signedOut':
      return <SignedOutApp signIn={signIn} signOutReason={state.reason} />;
    case 'signedIn':
      return (
        <SignedInApp
          session={state.session}
          isInitiallyLocked={state.isRestored}
        />
      );
  }
}
