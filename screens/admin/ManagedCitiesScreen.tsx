import type { ReactNode } from 'react';
import { ActiveBadge } from '../../components/admin/ActiveBadge';
import {
  ActionBar,
  Button,
  EmptyView,
  IconTile,
  ListRow,
  Notice,
  QueryView,
  RowGroup,
  RowGroupSkeleton,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/common';
import { useManagedCities } from '../../hooks/useManagedCities';
import type { ManagedCities } from '../../types/api';
import type { AppScreenProps } from '../../types/navigation';

export function ManagedCitiesScreen({ navigation }: AppScreenProps<'ManagedCities'>): ReactNode {
  const citiesQuery = useManagedCities();

  function renderCities({ items }: ManagedCities): ReactNode {
    if (items.length === 0) {
      return (
        <EmptyView
          illustration="noListings"
          title="Add your first city"
          message="Owners can list homes, and tenants can find them, once a city is active."
        />
      );
    }
    return (
      <ScrollContent onRefresh={citiesQuery.refetch}>
        <RowGroup>
          {items.map((city) => (
            <ListRow
              key={city.id}
              leading={<IconTile icon="business-outline" tone={city.active ? 'info' : 'muted'} />}
              title={city.name}
              subtitle={`${city.state} · ${city.radiusKm}\u00A0km`}
              trailing={<ActiveBadge isActive={city.active} />}
              onPress={() => navigation.navigate('CityEditor', { cityId: city.id })}
            />
          ))}
        </RowGroup>
        <Notice
          message="A new city needs slots before tenants can book visits there."
          action={{ label: 'Set slots', onPress: () => navigation.navigate('SlotTemplates') }}
        />
      </ScrollContent>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Cities" />
      <QueryView query={citiesQuery} skeleton={<RowGroupSkeleton />}>
        {renderCities}
      </QueryView>
      {citiesQuery.data && (
        <ActionBar>
          <Button
            icon="add"
            label="Add city"
            onPress={() => navigation.navigate('CityEditor')}
            className="flex-1"
          />
        </ActionBar>
      )}
    </Screen>
  );
}
