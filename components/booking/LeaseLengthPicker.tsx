import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LeaseMonths } from '../../types/api';
import { AppText, FieldFrame, OptionTile } from '../common';

interface LeaseLengthPickerProps {
  options: LeaseMonths[];
  value: LeaseMonths;
  onChange: (leaseMonths: LeaseMonths) => void;
}

export function LeaseLengthPicker({ options, value, onChange }: LeaseLengthPickerProps): ReactNode {
  return (
    <FieldFrame label="Lease length">
      <View role="radiogroup" aria-label="Lease length" className="flex-row gap-2">
        {options.map((leaseMonths) => {
          const isSelected = leaseMonths === value;
          return (
            <OptionTile
              key={leaseMonths}
              label={`${leaseMonths} months`}
              isSelected={isSelected}
              onPress={() => onChange(leaseMonths)}
              className="flex-1 py-1">
              <AppText
                variant="label"
                color={isSelected ? 'onAction' : 'textSecondary'}
                className="px-1 text-center">
                <AppText variant="heading" color={isSelected ? 'onAction' : 'textPrimary'}>
                  {leaseMonths}
                </AppText>
                {' months'}
              </AppText>
            </OptionTile>
          );
        })}
      </View>
    </FieldFrame>
  );
}
