import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import {
  PasswordSignInScreen,
  SmsCodeScreen,
  SmsSignInScreen,
  WelcomeScreen,
} from '../components/auth';
import { navigationTheme, stackScreenOptions } from './navigationTheme';
import type { AuthStackRoutes } from './routes';

const Stack = createNativeStackNavigator<AuthStackRoutes>();

export function AuthNavigator() {
  const { t } = useTranslation('common');
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={({ route }) => ({
          ...stackScreenOptions,
          title: t(`routes.${route.name}`),
        })}
      >
        <Stack.Screen
          name="Welcome"
          component={WelcomeScreen}
          options={{ headerShown: false }}
        />
        <Stack.Screen name="SmsSignIn" component={SmsSignInScreen} />
        <Stack.Screen name="SmsCode" component={SmsCodeScreen} />
        <Stack.Screen name="PasswordSignIn" component={PasswordSignInScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
