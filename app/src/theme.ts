import { Platform, type TextStyle } from 'react-native';

export const colors = {
  page: '#1a1a1a',
  card: '#2a2a2a',
  raised: '#333333',
  divider: '#444444',
  outline: '#888888',
  text: '#ffffff',
  secondaryText: '#aaaaaa',
  accent: '#81b0ff',
  onAccent: '#1a1a1a',
  selection: '#3d5a8a',
  success: '#4caf50',
  warning: '#ff9800',
  error: '#ff7b72',
  backdrop: 'rgba(0, 0, 0, 0.7)',
} as const;
export type ColorName = keyof typeof colors;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  page: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { control: 8, card: 12, hero: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  button: 52,
  smallIcon: 16,
  icon: 20,
  largeIcon: 56,
} as const;

export const typography = {
  balance: { fontSize: 48, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  subtitle: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  button: { fontSize: 18, lineHeight: 24, fontWeight: '500' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  detail: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  code: {
    fontSize: 14,
    lineHeight: 20,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** Applied to a `Pressable` while it is held. */
export const pressedStyle = { opacity: 0.6 } as const;
