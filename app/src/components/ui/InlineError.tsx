import { AppText } from './AppText';
import { useAnnouncement } from './hooks/useAnnouncement';

interface InlineErrorProps {
  /** Nothing is rendered without a message. */
  message?: string | null;
  centered?: boolean;
}

export function InlineError({ message, centered }: InlineErrorProps) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="label" color="error" role="alert" centered={centered}>
      {message}
    </AppText>
  );
}
