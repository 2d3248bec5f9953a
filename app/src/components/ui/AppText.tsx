import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  colors,
  typography,
  type ColorName,
  type TextVariant,
} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `secondaryText` for `detail` and `caption`, and to `text` otherwise. */
  color?: ColorName;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color = variant === 'detail' || variant === 'caption'
    ? 'secondaryText'
    : 'text',
  centered = false,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
