import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import List from 'lucide-react-native/icons/list';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActivityScreen } from '../components/activity';
import { BillsScreen } from '../components/bills';
import { GuidanceScreen } from '../components/guidance';
import { HomeScreen } from '../components/home';
import { ProfileScreen } from '../components/profile';
import { colors, typography } from '../theme';
import type { MainTabRoutes } from './routes';

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS = {
  Home: House,
  Bills: ReceiptText,
  Activity: List,
  Guidance: Lightbulb,
  Profile: User,
};

const Tab = createBottomTabNavigator<MainTabRoutes>();

interface MainTabsProps {
  isLinked: boolean;
}

export function MainTabs({ isLinked }: MainTabsProps) {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => {
        const Icon = TAB_ICONS[route.name];
        const title = t(`routes.${route.name}`);
        return {
          title,
          headerShown: false,
          // The default label on iOS appends English text.
          tabBarAccessibilityLabel: title,
          tabBarAllowFontScaling: false,
          tabBarIcon: ({ color }) => <Icon color={color} />,
          tabBarInactiveTintColor: colors.secondaryText,
          tabBarLabelStyle: typography.caption,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        };
      }}
    >
      {isLinked && (
        <>
          <Tab.Screen name="Home" component={HomeScreen} />
          <Tab.Screen name="Bills" component={BillsScreen} />
          <Tab.Screen name="Activity" component={ActivityScreen} />
        </>
      )}
      <Tab.Screen name="Guidance" component={GuidanceScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
