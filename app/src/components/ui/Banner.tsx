import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { useAnnouncement } from './hooks/useAnnouncement';
import { TextLink } from './TextLink';
import { TONES, type Tone } from './tones';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  /** Replaces the icon of `tone`. */
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  /** Interrupts the screen reader with the text. Defaults to true for the `error` tone. */
  announced?: boolean;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon: Icon = TONES[tone].icon,
  action,
  announced = tone === 'error',
}: BannerProps) {
  const text = title ? `${title}\n${message}` : message;
  useAnnouncement(announced ? text : null);

  return (
    <View style={styles.banner}>
      <Icon size={sizes.icon} color={colors[TONES[tone].color]} />
      <View style={styles.content}>
        <View accessible role="alert" aria-live={announced ? 'off' : 'polite'}>
          {title ? <AppText variant="label">{title}</AppText> : null}
          <AppText variant="detail" color={title ? 'secondaryText' : 'text'}>
            {message}
          </AppText>
        </View>
        {action && <TextLink {...action} compact />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  content: { flex: 1, gap: spacing.xs },
});
