import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import House from 'lucide-react-native/icons/house';
import Pill from 'lucide-react-native/icons/pill';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TabRoutes } from '../features/navigation/routes.ts';
import { colours } from '../shared/theme.ts';
import { Icon } from '../shared/ui/Icon.tsx';
import { Text } from '../shared/ui/Text.tsx';
import { CalendarStack } from './stacks/calendar.tsx';
import { FamilyStack } from './stacks/family.tsx';
import { MedicationsStack } from './stacks/medications.tsx';
import { TasksStack } from './stacks/tasks.tsx';
import { TodayStack } from './stacks/today.tsx';

const BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabRoutes>();

const labelled = (title: string, icon: LucideIcon): BottomTabNavigationOptions => ({
  title,
  tabBarIcon: ({ focused }) => (
    <Icon icon={icon} size={24} colour={focused ? 'accent' : 'secondary'} />
  ),
  tabBarLabel: ({ focused }) => (
    <Text
      variant="tiny"
      colour={focused ? 'accent' : 'secondary'}
      allowFontScaling={false}
      style={styles.label}
    >
      {title}
    </Text>
  ),
});

export const TabNavigator = () => {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const tabBarStyle = [styles.bar, { height: BAR_HEIGHT + bottom }];

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarLabelPosition: 'below-icon', tabBarStyle }}
    >
      <Tab.Screen
        name="TodayTab"
        component={TodayStack}
        options={labelled(t('tabs.today'), House)}
      />
      <Tab.Screen
        name="CalendarTab"
        component={CalendarStack}
        options={labelled(t('tabs.calendar'), CalendarDays)}
      />
      <Tab.Screen
        name="MedicationsTab"
        component={MedicationsStack}
        options={labelled(t('tabs.medications'), Pill)}
      />
      <Tab.Screen
        name="TasksTab"
        component={TasksStack}
        options={labelled(t('tabs.tasks'), CircleCheckBig)}
      />
      <Tab.Screen
        name="FamilyTab"
        component={FamilyStack}
        options={labelled(t('tabs.family'), Users)}
      />
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  bar: { paddingTop: 2, borderTopWidth: 1, borderColor: colours.page, elevation: 0 },
  // "Medications" needs the item's padding too on a narrow phone.
  label: { marginHorizontal: -8 },
});
