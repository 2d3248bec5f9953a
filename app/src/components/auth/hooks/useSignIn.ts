import type { Tokens } from '@folego/core';
import { createContext } from 'react';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import type { SignOutReason } from '../../../services/session/session';

export interface SignInContextValue {
  signIn: (tokens: Tokens) => Promise<void>;
  /** Null if no session has ended since launch. */
  signOutReason: SignOutReason | null;
}

export const SignInContext = createContext<SignInContextValue | null>(null);

export function useSignIn(): SignInContextValue {
  return useRequiredContext(SignInContext, 'SignInContext');
}
