import { useMutation } from '@tanstack/react-query';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator';
import { useSession } from '../../../hooks/useSession';
import type { Session } from '../../../services/session/session';

/** Runs a bill or draft operation. `onSuccess` is called even if the caller has unmounted. */
export function useBillMutation<Input = void, Result = void>(
  operation: (session: Session, input: Input) => Promise<Result>,
  onSuccess: (result: Result) => void
) {
  const session = useSession();
  const translateError = useErrorTranslator();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => operation(session, input),
    onSuccess: (result) => onSuccess(result),
  });
  const errorMessage = error ? translateError(error) : null;
  return { mutate, isPending, errorMessage };
}
