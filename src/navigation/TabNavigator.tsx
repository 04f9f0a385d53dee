import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Heart from 'lucide-react-native/icons/heart';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../components';
import { NotificationsScreen } from '../features/notifications';
import { SettingsScreen } from '../features/settings';
import { FollowingScreen, TripsScreen } from '../features/trips';
import { useExpiredSession, useSession, useUnreadCount } from '../hooks';
import { colors, fonts, tones } from '../theme/tokens';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 55;
const MAX_BADGE_COUNT = 99;

const TAB_ICONS = {
  Trips: MapIcon,
  Following: Heart,
  Notifications: Bell,
  Settings,
};

function createTabOptions(
  name: keyof TabParamList,
  title: string,
): BottomTabNavigationOptions {
  const Icon = TAB_ICONS[name];
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon size={24} color={color} />,
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.textMuted,
    // The bar has a fixed height: the badge keeps its size and the label is capped.
    tabBarAllowFontScaling: false,
    tabBarLabel: ({ color }) => (
      <Text
        weight="semiBold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.25}
        style={styles.label}
      >
        {title}
      </Text>
    ),
    tabBarLabelPosition: 'below-icon',
    tabBarBadgeStyle: styles.badge,
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  const session = useSession();
  const expiredSession = useExpiredSession();
  const unreadOptions = {
    tabBarBadge:
      unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarAccessibilityLabel: t('tabs.unread', {
      label: t('tabs.Notifications'),
      count: unreadCount,
    }),
  };

  return (
    <Tab.Navigator
      initialRouteName={session || expiredSession ? 'Trips' : 'Following'}
      backBehavior="initialRoute"
      screenOptions={({ route }) => ({
        ...createTabOptions(route.name, t(`tabs.${route.name}`)),
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        ...(route.name === 'Notifications' && unreadCount > 0 && unreadOptions),
      })}
    >
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Following" component={FollowingScreen} />
      <Tab.Screen name="Notifications" component={NotificationsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 14 },
  badge: {
    start: 20,
    end: 'auto',
    fontFamily: fonts.bold,
    fontSize: 11,
    color: colors.onDark,
    backgroundColor: tones.danger.text,
  },
});
