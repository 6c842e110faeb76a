import type { Role } from '@janitorial/domain';
import { Tabs } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/contexts/AppearanceContext';
import { useMembership } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';

const TABS = [
  { route: 'index', name: 'cases', icon: ClipboardList },
  { route: 'plan', name: 'plan', icon: CalendarDays },
  { route: 'sites', name: 'sites', icon: Building },
  { route: 'people', name: 'people', icon: Users },
  { route: 'profile', name: 'profile', icon: CircleUser },
] as const;

const TABS_OF: Record<Role, (typeof TABS)[number]['name'][]> = {
  reporter: ['cases', 'profile'],
  janitor: ['cases', 'plan', 'profile'],
  admin: ['cases', 'plan', 'sites', 'people', 'profile'],
};

export function MemberTabs(): ReactNode {
  const { t } = useWording();
  const { role } = useMembership().member;
  const palette = usePalette();
  const bottom = Math.max(useSafeAreaInsets().bottom, 12);

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: 64 + bottom,
          paddingTop: 8,
          paddingBottom: bottom,
          backgroundColor: palette.card,
          borderColor: palette.line,
        },
      }}
    >
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Protected key={route} guard={TABS_OF[role].includes(name)}>
          <Tabs.Screen
            name={route}
            options={{
              title: t(`tabs.${name}`),
              tabBarAccessibilityLabel: t(`tabs.${name}`),
              tabBarIcon: ({ focused }) => (
                <Icon glyph={icon} size={24} tone={focused ? 'primary' : 'muted'} />
              ),
              // Five labels share one row, so they can't grow as other text does.
              tabBarLabel: ({ focused }) => (
                <Text
                  size="caption"
                  weight="medium"
                  tone={focused ? 'blue' : 'muted'}
                  maxFontSizeMultiplier={1.1}
                  className="web:text-[12px] web:leading-[16px]"
                >
                  {t(`tabs.${name}`)}
                </Text>
              ),
            }}
          />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
