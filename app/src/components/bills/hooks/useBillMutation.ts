import { useMutation } from '@tanstack/react-query';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator';
import { useSession } from '../../../hooks/useSession';
import type { Session } from '../../../services/session/session';
import { invalidateBillQueries } from '../utils/billCache';

/** Runs one of `billOperations`. `onSuccess` is called even if the caller has unmounted. */
export function useBillMutation<Input = void>(
  operation: (session: Session, input: Input) => Promise<void>,
  onSuccess?: () => void
) {
  const session = useSession();
  const translateError = useErrorTranslator();
  const { mutate, isPending, error } = useMutation({
    // One scope serializes the operations, so a sync cannot overwrite a newer edit.
    scope: { id: 'bills' },
    mutationFn: (input: Input) => operation(session, input),
    onSuccess: () => onSuccess?.(),
    onSettled: () => invalidateBillQueries(session.queryClient),
  });
  const errorMessage = error ? translateError(error) : null;
  return { mutate, isPending, errorMessage };
}
