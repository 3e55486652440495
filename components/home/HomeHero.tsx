import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHomeNavigation } from '../../hooks/useHomeNavigation';
import { AppText, HeroHeader, Icon, IconButton, Touchable } from '../common';
import { NotificationBell } from '../notifications/NotificationBell';

/** The skyline stands just behind the search bar's top edge. */
const SKYLINE_BOTTOM = 66;

interface HomeHeroProps {
  cityName: string;
}

function CityChip({ cityName }: HomeHeroProps): ReactNode {
  const navigation = useAppNavigation();

  return (
    <Touchable
      aria-label={`${cityName}, change city`}
      onPress={() => navigation.navigate('CityPicker')}
      className="min-h-11 shrink flex-row items-center gap-1.5 rounded-full bg-surface px-3.5">
      <Icon name="location" size={17} color="primary" />
      <AppText weight="extrabold" numberOfLines={1} className="shrink">
        {cityName}
      </AppText>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

function SearchEntry(): ReactNode {
  const navigation = useHomeNavigation();
  const { shadows } = useAppearance();

  return (
    <View
      style={{ boxShadow: shadows.overlay }}
      className="flex-row items-center rounded-card bg-surface pr-1">
      <Touchable
        onPress={() => navigation.navigate('Results', { open: 'search' })}
        className="min-h-[52px] flex-1 flex-row items-center gap-2.5 pl-4">
        <Icon name="search-outline" size={22} color="textSecondary" />
        <AppText color="textSecondary" numberOfLines={1} className="flex-1">
          Search by locality or home
        </AppText>
      </Touchable>
      <IconButton
        variant="plain"
        color="primary"
        icon="options-outline"
        label="Filter homes"
        onPress={() => navigation.navigate('Results', { open: 'filters' })}
      />
    </View>
  );
}

export function HomeHero({ cityName }: HomeHeroProps): ReactNode {
  return (
    <View className="pb-3">
      <HeroHeader skyline="full" skylineBottom={SKYLINE_BOTTOM}>
        <View className="flex-row items-center justify-between gap-3">
          <CityChip cityName={cityName} />
          <NotificationBell />
        </View>
        <AppText role="heading" variant="title" color="onBrand">
          {'Find your home.\nPay no brokerage.'}
        </AppText>
        <SearchEntry />
      </HeroHeader>
    </View>
  );
}
