import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../Context/AppearanceContext';
import { stackLayout, tabLayout } from './ScreenLayer';
import { TabIcon, TabLabel } from './TabParts';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;

// A browser's Back follows the history. Android's goes to the first tab, and then leaves the app.
const BACK_IN_TABS = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

/** @param screens a component for each route's name */
export function StackOf({ screens }) {
  const screenOptions = {
    headerShown: false,
    // iOS 26 would otherwise take any swipe to the right, such as rating a preview, as Back.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: useColors().page },
    // On the web a covered screen is otherwise hidden, and its list loses its place.
    presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
  };
  return (
    <Stack.Navigator screenLayout={stackLayout} screenOptions={screenOptions}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

/** @param tabs each has a `name`, `component`, `icon`, and perhaps a `title` and a `badge` */
export function TabsOf({ tabs }) {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, overflow: 'hidden' },
    tabBarBadgeStyle: [styles.badge, { backgroundColor: colors.accent, color: colors.onAccent }],
  };

  const optionsOf = ({ name, title = name, icon, badge }) => ({
    title,
    // In a browser its own text names it, with the badge's count.
    tabBarAccessibilityLabel: Platform.OS === 'web' && badge ? undefined : title,
    tabBarBadge: badge || undefined,
    tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} />,
    tabBarLabel: ({ focused }) => <TabLabel title={title} isFocused={focused} />,
  });

  return (
    <Tabs.Navigator
      backBehavior={BACK_IN_TABS}
      screenLayout={tabLayout}
      screenOptions={screenOptions}
    >
      {tabs.map((tab) => (
        <Tabs.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={optionsOf(tab)}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  badge: { end: -10, fontSize: 11, fontWeight: '700' },
});
