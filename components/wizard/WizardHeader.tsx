import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LAST_STEP, STEP_NUMBERS, WIZARD_STEPS } from '../../constants/listingWizard';
import type { ListingStep } from '../../types/api';
import { AppText, HeroHeader, Icon, IconButton, OptionSheet, Touchable } from '../common';

const STEP_OPTIONS = STEP_NUMBERS.map((step) => ({
  value: step,
  label: `${step}. ${WIZARD_STEPS[step].name}`,
}));

interface WizardHeaderProps {
  title: string;
  step: ListingStep;
  onStepChange: (step: ListingStep) => void;
  onClose: () => void;
  trailing: ReactNode;
}

export function WizardHeader({
  title,
  step,
  onStepChange,
  onClose,
  trailing,
}: WizardHeaderProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const stepText = `Step ${step} of ${LAST_STEP} · ${WIZARD_STEPS[step].shortName ?? WIZARD_STEPS[step].name}`;

  return (
    <HeroHeader skyline="none">
      <View className="flex-row items-center gap-2.5">
        <IconButton icon="close" label="Close the form" onPress={onClose} />
        <View className="flex-1 items-start">
          <AppText role="heading" variant="heading" color="onBrand">
            {title}
          </AppText>
          <Touchable
            aria-label={stepText}
            accessibilityHint="Shows all steps"
            onPress={() => setIsSheetOpen(true)}
            className="-my-[13px] max-w-full flex-row items-center gap-0.5 py-[13px]">
            <AppText variant="caption" weight="bold" color="onBrand" className="shrink">
              {stepText}
            </AppText>
            <Icon name="chevron-down" size={13} color="onBrand" />
          </Touchable>
        </View>
        {trailing}
      </View>
      <View aria-hidden className="mb-1 flex-row gap-1">
        {STEP_NUMBERS.map((stepNumber) => (
          <View
            key={stepNumber}
            className={`h-1.5 flex-1 rounded-full bg-on-brand ${stepNumber <= step ? '' : 'opacity-25'}`}
          />
        ))}
      </View>
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Go to step"
        options={STEP_OPTIONS}
        value={step}
        onChange={onStepChange}
      />
    </HeroHeader>
  );
}
