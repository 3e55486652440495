import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LISTING_LIMITS } from '../../../constants/listingWizard';
import { BHK_VALUES, PG_OCCUPANTS, PROPERTY_TYPES } from '../../../constants/listings';
import type { WizardForm } from '../../../hooks/useWizardForm';
import { getKeys } from '../../../utils/arrays';
import { formatBhk } from '../../../utils/listings';
import { toOptions } from '../../../utils/options';
import { AppText, ChoiceField, Icon, OptionTile, TextField } from '../../common';
import { StepHeading } from './StepHeading';

interface BasicsStepProps {
  form: WizardForm;
}

function PropertyTypeField({ form }: BasicsStepProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Property type" className="flex-row gap-2.5">
      {getKeys(PROPERTY_TYPES).map((type) => {
        const { label, icon } = PROPERTY_TYPES[type];
        const isSelected = type === form.values.type;
        const color = isSelected ? 'onAction' : 'textPrimary';
        return (
          <OptionTile
            key={type}
            label={label}
            isSelected={isSelected}
            onPress={() => form.setValues({ type })}
            className="flex-1 gap-1 py-3">
            <Icon name={icon} size={26} color={color} />
            <AppText variant="label" weight="extrabold" color={color}>
              {label}
            </AppText>
          </OptionTile>
        );
      })}
    </View>
  );
}

function PgFields({ form }: BasicsStepProps): ReactNode {
  return (
    <>
      <ChoiceField
        {...form.getFrameProps('pgOccupants')}
        options={toOptions(PG_OCCUPANTS)}
        value={form.values.pgOccupants}
        onChange={(pgOccupants) => form.setValues({ pgOccupants })}
      />
      <TextField
        {...form.getInputProps('pgBedsPerRoom')}
        hint="A PG listing is one bed or room. Enter 1 for a private room."
        keyboardType="number-pad"
        maxLength={2}
      />
    </>
  );
}

export function BasicsStep({ form }: BasicsStepProps): ReactNode {
  const isPg = form.values.type === 'pg';

  return (
    <>
      <StepHeading
        title="What are you renting out?"
        subtitle="Start with what tenants search for."
      />
      <PropertyTypeField form={form} />
      {isPg ? (
        <PgFields form={form} />
      ) : (
        <ChoiceField
          {...form.getFrameProps('bhk')}
          options={BHK_VALUES.map((value) => ({ value, label: formatBhk(value) }))}
          value={form.values.bhk}
          onChange={(bhk) => form.setValues({ bhk })}
        />
      )}
      <TextField
        {...form.getInputProps('title')}
        placeholder={isPg ? 'e.g. Twin room with meals' : 'e.g. Sunny flat near the metro'}
        maxLength={LISTING_LIMITS.maxTitleLength}
      />
      <AppText role="heading" variant="heading" className="mt-1">
        More details{' '}
        <AppText variant="caption" color="textSecondary">
          (optional)
        </AppText>
      </AppText>
      <View className="flex-row flex-wrap gap-2.5">
        <TextField
          {...form.getInputProps('areaSqft')}
          keyboardType="number-pad"
          maxLength={15}
          className="flex-1"
        />
        <TextField
          {...form.getInputProps('bathroomCount')}
          keyboardType="number-pad"
          maxLength={2}
          className="flex-1"
        />
        <TextField
          {...form.getInputProps('floor')}
          hint="0 is ground"
          keyboardType="numbers-and-punctuation"
          maxLength={15}
          className="flex-1"
        />
      </View>
      <TextField
        {...form.getInputProps('description')}
        multiline
        placeholder="Light, water supply, what is nearby"
        maxLength={LISTING_LIMITS.maxDescriptionLength}
      />
    </>
  );
}
