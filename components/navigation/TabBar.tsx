import MaskedView from '@react-native-masked-view/masked-view';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppMode } from '../../contexts/AppModeContext';
import { useBackButton } from '../../hooks/useBackButton';
import type { IconName } from '../../types/display';
import type { TabParamList } from '../../types/navigation';
import { FIRST_TABS, getTabMode } from '../../utils/tabs';
import { AppText, FadeInView, GradientFill, Icon, TabList, Touchable } from '../common';

const ICON_SIZE = 24;

interface TabAppearance {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

const TABS: Record<keyof TabParamList, TabAppearance> = {
  HomeTab: { label: 'Home', icon: 'home-outline', selectedIcon: 'home' },
  Saved: { label: 'Saved', icon: 'heart-outline', selectedIcon: 'heart' },
  Visits: { label: 'Visits', icon: 'calendar-outline', selectedIcon: 'calendar' },
  Payments: { label: 'Payments', icon: 'wallet-outline', selectedIcon: 'wallet' },
  OwnerOverview: { label: 'Overview', icon: 'grid-outline', selectedIcon: 'grid' },
  OwnerListings: { label: 'Listings', icon: 'business-outline', selectedIcon: 'business' },
  OwnerLeases: { label: 'Leases', icon: 'document-text-outline', selectedIcon: 'document-text' },
  OwnerRent: { label: 'Rent', icon: 'wallet-outline', selectedIcon: 'wallet' },
  Account: { label: 'Profile', icon: 'person-outline', selectedIcon: 'person' },
};

function GradientIcon({ name }: { name: IconName }): ReactNode {
  return (
    <MaskedView
      style={{ width: ICON_SIZE, height: ICON_SIZE }}
      maskElement={<Icon name={name} size={ICON_SIZE} color="primary" />}>
      <GradientFill gradient="tabIcon" />
    </MaskedView>
  );
}

/** The navigator holds the tabs of both modes, so any tab can be linked to. The bar shows one mode. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { mode } = useAppMode();
  const isFocused = useIsFocused();
  const selectedName = state.routes[state.index]?.name;
  const visibleMode = getTabMode(selectedName) ?? mode;
  const visibleRoutes = state.routes.filter(
    ({ name }) => (getTabMode(name) ?? visibleMode) === visibleMode
  );

  const firstTab = FIRST_TABS[visibleMode];
  useBackButton(isFocused && selectedName !== firstTab, () => navigation.navigate(firstTab));

  return (
    <View
      style={{ paddingBottom: Math.max(insets.bottom, 6) }}
      className="border-t border-border bg-surface">
      <FadeInView key={visibleMode}>
        <TabList className="flex-row">
          {visibleRoutes.map((route) => {
            const { label, icon, selectedIcon } = TABS[route.name as keyof TabParamList];
            const isSelected = route.name === selectedName;

            function selectTab(): void {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!isSelected) navigation.navigate(route.name);
            }

            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={isSelected}
                onPress={selectTab}
                className="min-h-12 flex-1 items-center gap-0.5 pt-2">
                {isSelected && (
                  <View className="absolute -top-px h-[3px] w-8">
                    <GradientFill gradient="tabIcon" direction="horizontal" borderRadius={2} />
                  </View>
                )}
                <View className="h-6">
                  {isSelected ? (
                    <GradientIcon name={selectedIcon} />
                  ) : (
                    <Icon name={icon} size={ICON_SIZE} color="textSecondary" />
                  )}
                </View>
                <AppText
                  variant="micro"
                  color={isSelected ? 'primary' : 'textSecondary'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}>
                  {label}
                </AppText>
              </Touchable>
            );
          })}
        </TabList>
      </FadeInView>
    </View>
  );
}
