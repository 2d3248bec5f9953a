import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../../navigation/routes';
import { Button, EmptyState, Screen } from '../../ui';

/** Takes the place of a screen whose action is not possible, and says why. */
export function UnavailableScreen(
  explanation: ComponentProps<typeof EmptyState>
) {
  const { t } = useTranslation('withdrawal');
  const navigation = useNavigation<AppNavigation>();
  return (
    <Screen
      footer={
        <Button
          label={t('backToHome')}
          onPress={() => navigation.popTo('MainTabs', { screen: 'Home' })}
        />
      }
    >
      <EmptyState {...explanation} />
    </Screen>
  );
}
