import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PILL_RADIUS, Pressable, spacing, Text, useTheme } from '@/design-system';

import type { TabRoute } from './types';

const Tabs = createBottomTabNavigator();

function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: TabRoute[] }): ReactElement {
  const { t } = useTranslation();
  const { colors, tabBar } = useTheme();
  return (
    <View style={{ backgroundColor: colors.background }}>
      <View
        role="tablist"
        style={[
          styles.bar,
          tabBar.style,
          { backgroundColor: colors.surface, paddingBottom: Math.max(insets.bottom, spacing.xs) },
        ]}
      >
        {tabs.map(({ name, icon: Icon }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? tabBar.selectedColor : colors.secondaryText;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.indicator,
                  { backgroundColor: isSelected ? colors.primaryTint : colors.surface },
                ]}
              >
                <Icon color={color} size={22} strokeWidth={2.2} />
              </View>
              <Text variant="caption" weight="bold" color={color} numberOfLines={1}>
                {t(`common.tab.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

interface TabNavigatorProps {
  tabs: TabRoute[];
  initialRouteName?: string;
  onTabFocus?: (routeName: string) => void;
}

export function TabNavigator({ tabs, initialRouteName, onTabFocus }: TabNavigatorProps): ReactElement {
  return (
    <Tabs.Navigator
      initialRouteName={initialRouteName}
      screenListeners={({ route }) => ({ focus: () => onTabFocus?.(route.name) })}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingTop: spacing.xs, paddingHorizontal: spacing.sm },
  tab: { flex: 1, alignItems: 'center' },
  indicator: {
    width: 62,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
  },
});
