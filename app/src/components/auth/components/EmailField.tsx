import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../ui';

type EmailFieldProps = Omit<ComponentProps<typeof TextField>, 'label'>;

export function EmailField(props: EmailFieldProps) {
  const { t } = useTranslation('auth');
  return (
    <TextField
      label={t('fields.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      textContentType="username"
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
