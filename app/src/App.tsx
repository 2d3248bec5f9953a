import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary, SessionRouter, UpdateGate } from './components/root';
import { useQueryManagers } from './hooks/useQueryManagers';
import { ServicesContext } from './hooks/useServices';
import { SettingsContext } from './hooks/useSettings';
import { createI18n } from './locales/createI18n';
import type { AppSettings, DeviceServices } from './services/deviceServices';
import { colors } from './theme';

interface AppProps {
  services: DeviceServices;
  settings: AppSettings;
}

export function App({ services, settings }: AppProps) {
  const [i18n] = useState(() => createI18n(services.locale));
  useQueryManagers(services.connectivity);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <SettingsContext value={settings}>
            <ServicesContext value={services}>
              <ErrorBoundary>
                <UpdateGate>
                  <SessionRouter />
                </UpdateGate>
              </ErrorBoundary>
            </ServicesContext>
          </SettingsContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
