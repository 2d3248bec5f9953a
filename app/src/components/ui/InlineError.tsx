import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

interface InlineErrorProps {
  /** Nothing is drawn without a message. */
  message?: string | null;
  centered?: boolean;
}

export function InlineError({ message, centered }: InlineErrorProps) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText variant="label" color="error" role="alert" centered={centered}>
      {message}
    </AppText>
  );
}
