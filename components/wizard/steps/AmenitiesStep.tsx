import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AMENITIES, FURNISHING_OPTIONS } from '../../../constants/listings';
import type { WizardForm } from '../../../hooks/useWizardForm';
import { getKeys, toggleValue } from '../../../utils/arrays';
import { Chip, ChoiceField, FieldFrame } from '../../common';
import { HouseRulesField } from '../HouseRulesField';
import { StepHeading } from './StepHeading';

interface AmenitiesStepProps {
  form: WizardForm;
}

export function AmenitiesStep({ form }: AmenitiesStepProps): ReactNode {
  const { amenities } = form.values;

  return (
    <>
      <StepHeading
        title="What does it come with?"
        subtitle="Tenants filter by these, so pick all that apply."
      />
      <ChoiceField
        {...form.getFrameProps('furnishing')}
        options={FURNISHING_OPTIONS}
        value={form.values.furnishing}
        onChange={(furnishing) => form.setValues({ furnishing })}
      />
      <FieldFrame {...form.getFrameProps('amenities')}>
        <View className="flex-row flex-wrap gap-2">
          {getKeys(AMENITIES).map((amenity) => (
            <Chip
              key={amenity}
              {...AMENITIES[amenity]}
              isSelected={amenities.includes(amenity)}
              onPress={() => form.setValues({ amenities: toggleValue(amenities, amenity) })}
            />
          ))}
        </View>
      </FieldFrame>
      <HouseRulesField form={form} />
    </>
  );
}
