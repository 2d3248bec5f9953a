import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../hooks/useApi';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { queryKeys } from '../../../services/queryKeys';
import { AppText, Button, Card, InlineError } from '../../ui';

export function CpfPixKeyOffer() {
  const { t } = useTranslation('advance');
  const api = useApi();
  const queryClient = useQueryClient();
  const translateError = useErrorTranslator();
  const isOnline = useIsOnline();
  const registration = useMutation({
    mutationFn: () => api.callEndpoint('registerCpfPixKey'),
    onSuccess: () =>
      Promise.all(
        [queryKeys.home, queryKeys.account].map((queryKey) =>
          queryClient.invalidateQueries({ queryKey })
        )
      ),
  });

  return (
    <Card>
      <AppText variant="detail">{t('destination.missing')}</AppText>
      {registration.isError && (
        <InlineError message={translateError(registration.error)} />
      )}
      <Button
        label={t('destination.useCpf')}
        variant="secondary"
        busy={registration.isPending}
        disabled={!isOnline}
        onPress={registration.mutate}
      />
    </Card>
  );
}
