import type { ReactNode } from 'react';
import type { NoticePreview } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { formatQuantity } from '../../utils/text';
import { AppText, BrandCard, IconTile, ListRow, Notice, RowGroup, Section } from '../common';

interface NoticeEffectsProps {
  preview: NoticePreview;
}

function describeRemainingRent({ remainingRentCount, remainingRentPaise }: NoticePreview): {
  title: string;
  subtitle: string;
} {
  if (remainingRentCount === 0) {
    return { title: 'No more rent is due', subtitle: 'It is paid up to the last day' };
  }
  return {
    title: `${formatRupees(remainingRentPaise)} is still due`,
    subtitle: `${formatQuantity(remainingRentCount, 'month')} of rent, up to the last day`,
  };
}

export function NoticeEffects({ preview }: NoticeEffectsProps): ReactNode {
  const { endDate, voidedRentCount, prepaidRentPaise, depositPaise } = preview;

  return (
    <>
      <BrandCard>
        <AppText weight="bold" color="onBrand">
          New last day
        </AppText>
        <AppText variant="display" color="onBrand">
          {formatDate(endDate)}
        </AppText>
        <AppText variant="label" color="onBrand" className="max-w-[60%] pb-6">
          Instead of {formatDate(preview.termEndDate)}
        </AppText>
      </BrandCard>
      <Section title="What this means">
        <RowGroup>
          <ListRow
            leading={<IconTile icon="time-outline" tone="warning" />}
            {...describeRemainingRent(preview)}
          />
          {voidedRentCount > 0 && (
            <ListRow
              leading={<IconTile icon="remove-circle-outline" tone="muted" />}
              title={`${formatRupees(preview.voidedRentPaise)} is no longer due`}
              subtitle={`${formatQuantity(voidedRentCount, 'month')} of rent after the last day`}
            />
          )}
          {prepaidRentPaise > 0 && (
            <ListRow
              leading={<IconTile icon="arrow-undo-outline" tone="success" />}
              title={`${formatRupees(prepaidRentPaise)} was paid ahead`}
              subtitle="It is added to the deposit settlement"
            />
          )}
          {depositPaise > 0 && (
            <ListRow
              leading={<IconTile icon="wallet-outline" tone="info" />}
              title={`${formatRupees(depositPaise)} deposit`}
              subtitle={`To be settled by ${formatDate(preview.settlementDueDate)}`}
            />
          )}
        </RowGroup>
      </Section>
      <Notice message="The lease ends with the first rent month that finishes at least one month from today, so there is no part-month rent. Giving notice is free." />
    </>
  );
}
