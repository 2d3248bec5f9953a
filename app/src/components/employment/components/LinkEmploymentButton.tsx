import { useErrorTranslator } from '../../../hooks/useErrorTranslator';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { Button, InlineError } from '../../ui';
import type { EmploymentSelection } from '../hooks/useEmploymentSelection';

interface LinkEmploymentButtonProps {
  label: string;
  selection: EmploymentSelection;
}

export function LinkEmploymentButton({
  label,
  selection,
}: LinkEmploymentButtonProps) {
  const translateError = useErrorTranslator();
  const isOnline = useIsOnline();
  const { linkMutation, linkedId, selectedId } = selection;

  return (
    <>
      {linkMutation.error && (
        <InlineError message={translateError(linkMutation.error)} centered />
      )}
      <Button
        label={label}
        busy={linkMutation.isPending}
        disabled={!isOnline || !selectedId || selectedId === linkedId}
        onPress={() => selectedId && linkMutation.mutate(selectedId)}
      />
    </>
  );
}
