import { Image } from 'expo-image';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import logo from '@/assets/logo.png';
import { Copy, Icon, type IconName } from '@/components/ui';
import { useCurrentUser } from '@/hooks/session/use-workspace';
import { useIsShort } from '@/hooks/ui/use-is-short';
import { useIsTablet } from '@/hooks/ui/use-is-tablet';

const TABS = [
  { route: 'stores', icon: 'map-pin', title: 'stores' },
  { route: 'review', icon: 'clipboard', title: 'review' },
  { route: 'products', icon: 'package', title: 'products' },
  { route: 'sync-status', icon: 'refresh-cw', title: 'sync' },
  { route: 'account', icon: 'user', title: 'account' },
] as const satisfies { route: string; icon: IconName; title: string }[];

/** Along the bottom of a phone, and a rail at the side of a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const isRail = useIsTablet();
  // A phone on its side has a rail too, with only just room for the tabs.
  const isLowRail = useIsShort() && isRail;
  const isManager = useCurrentUser().role === 'manager';
  const tabs = TABS.filter(({ route }) => isManager || route !== 'review');

  function open(name: string): void {
    // The event takes a tab that is already open back to its first screen.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (state.routes[state.index]?.name !== name) navigation.navigate(name);
  }

  return (
    <View
      className={`border-line bg-card ${isRail ? 'w-rail gap-5 border-r pt-6' : 'border-t'}`}
      style={{ paddingBottom: insets.bottom }}
    >
      {isRail && !isLowRail && (
        <Image source={logo} alt="" accessibilityLabel="" style={{ width: 44, height: 44, alignSelf: 'center' }} />
      )}
      <View role="tablist" className={isRail ? 'gap-1' : 'flex-row'}>
        {tabs.map(({ route, icon, title }) => {
          const isOpen = state.routes[state.index]?.name === route;
          const ink = isOpen ? 'brand' : 'neutral';
          return (
            <Pressable
              key={route}
              role="tab"
              aria-selected={isOpen}
              onPress={() => open(route)}
              className={`items-center active:opacity-60 ${isLowRail ? 'py-1' : 'gap-1 py-2'} ${isRail ? '' : 'flex-1'}`}
            >
              <View
                className={`h-8 w-14 items-center justify-center rounded-full ${isOpen ? 'bg-brand-tint' : 'bg-card'}`}
              >
                <Icon name={icon} ink={ink} />
              </View>
              <Copy variant="tag" ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {t(`navigation.${title}`)}
              </Copy>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
