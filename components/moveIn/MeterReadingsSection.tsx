import type { ReactNode } from 'react';
import { METERS } from '../../constants/moveIn';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { MoveInRecord } from '../../types/api';
import { getKeys } from '../../utils/arrays';
import { Card, DetailRow, Section, TextLink } from '../common';

interface MeterReadingsSectionProps {
  record: MoveInRecord;
}

export function MeterReadingsSection({ record }: MeterReadingsSectionProps): ReactNode {
  const navigation = useAppNavigation();
  const { bookingId, meterReadings, canEdit } = record;

  return (
    <Section
      title="Meter readings"
      trailing={
        canEdit && (
          <TextLink
            label="Edit"
            accessibilityLabel="Edit meter readings"
            onPress={() => navigation.navigate('MeterReadings', { bookingId })}
          />
        )
      }>
      <Card className="gap-2 p-4">
        {getKeys(METERS).map((meter) => (
          <DetailRow
            key={meter}
            label={METERS[meter].label}
            value={meterReadings[meter] || 'Not recorded'}
            valueColor={meterReadings[meter] ? 'textPrimary' : 'textSecondary'}
          />
        ))}
      </Card>
    </Section>
  );
}
