import { DarkTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { colors, typography } from '../theme';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.divider,
    notification: colors.error,
  },
};

export const stackScreenOptions: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  headerStyle: { backgroundColor: colors.page },
  headerTintColor: colors.text,
  headerTitleStyle: {
    fontSize: typography.button.fontSize,
    fontWeight: typography.button.fontWeight,
  },
};
