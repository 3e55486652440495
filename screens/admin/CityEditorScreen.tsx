import type { ReactNode } from 'react';
import { CityForm } from '../../components/admin/CityForm';
import { EmptyView, FormSkeleton, QueryView, Screen, ScreenHeader } from '../../components/common';
import { useManagedCities } from '../../hooks/useManagedCities';
import type { City, ManagedCities } from '../../types/api';
import type { AppScreenProps } from '../../types/navigation';
import { showToast } from '../../utils/toast';

export function CityEditorScreen({ navigation, route }: AppScreenProps<'CityEditor'>): ReactNode {
  const cityId = route.params?.cityId;
  const citiesQuery = useManagedCities();

  function closeEditor(savedCity: City): void {
    showToast('success', `${savedCity.name} is saved.`);
    navigation.popTo('ManagedCities');
  }

  function renderForm({ items, states }: ManagedCities): ReactNode {
    const city = items.find(({ id }) => id === cityId);
    if (cityId && !city) {
      return (
        <EmptyView
          illustration="noResults"
          title="Not available"
          message="We could not find this city."
        />
      );
    }
    return <CityForm city={city} states={states} onSaved={closeEditor} />;
  }

  return (
    <Screen>
      <ScreenHeader title={cityId ? 'Edit city' : 'New city'} />
      <QueryView query={citiesQuery} skeleton={<FormSkeleton fieldCount={5} />}>
        {renderForm}
      </QueryView>
    </Screen>
  );
}
