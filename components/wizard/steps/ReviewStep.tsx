import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LISTING_LIMITS } from '../../../constants/listingWizard';
import type { WizardForm } from '../../../hooks/useWizardForm';
import { getToday } from '../../../services/serverClock';
import type { ListingStep } from '../../../types/api';
import { addDaysToDate, formatDate } from '../../../utils/dates';
import { shiftMonth, toMonth } from '../../../utils/months';
import { Chip, DateField, Section, TextLink } from '../../common';
import { StepSummaries } from '../StepSummaries';
import { StepHeading } from './StepHeading';

interface ReviewStepProps {
  form: WizardForm;
  onOpenStep: (step: ListingStep) => void;
  onPreview: () => void;
}

export function ReviewStep({ form, onOpenStep, onPreview }: ReviewStepProps): ReactNode {
  const today = getToday();
  const nextMonthStart = `${shiftMonth(toMonth(today), 1)}-01`;
  const suggestions = [
    { date: today, label: 'Right away' },
    { date: nextMonthStart, label: formatDate(nextMonthStart, 'd MMMM') },
  ];

  function setDate(availableFrom: string): void {
    form.setValues({ availableFrom });
  }

  return (
    <>
      <StepHeading
        title="When can they move in?"
        subtitle="Pick a date, then check your listing."
      />
      <View className="gap-2.5">
        <DateField
          {...form.getFrameProps('availableFrom')}
          value={form.values.availableFrom}
          onChange={setDate}
          minimumDate={today}
          maximumDate={addDaysToDate(today, LISTING_LIMITS.maxAvailabilityDays)}
        />
        <View role="radiogroup" className="flex-row flex-wrap gap-2">
          {suggestions.map(({ date, label }) => (
            <Chip
              key={date}
              role="radio"
              label={label}
              isSelected={date === form.values.availableFrom}
              onPress={() => setDate(date)}
            />
          ))}
        </View>
      </View>
      <Section
        title="Your listing"
        trailing={
          <TextLink
            icon="eye-outline"
            label="Preview"
            accessibilityLabel="Preview as a tenant"
            onPress={onPreview}
          />
        }>
        <StepSummaries form={form} onOpenStep={onOpenStep} />
      </Section>
    </>
  );
}
