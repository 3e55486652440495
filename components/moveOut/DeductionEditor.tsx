import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMoveInRecord } from '../../hooks/useMoveInRecord';
import type { Deduction, Settlement } from '../../types/api';
import { applyDeductions } from '../../utils/settlements';
import { AppText, Button, Section } from '../common';
import { DeductionCard } from './DeductionCard';
import { DeductionSheet } from './DeductionSheet';

interface DeductionEditorProps {
  settlement: Settlement;
  deductions: Deduction[];
  onChange: (deductions: Deduction[]) => void;
}

export function DeductionEditor({
  settlement,
  deductions,
  onChange,
}: DeductionEditorProps): ReactNode {
  const { bookingId, amounts, maxDeductionCount } = settlement;
  const { data: moveInRecord } = useMoveInRecord(bookingId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [editedDeduction, setEditedDeduction] = useState<Deduction>();
  const { balancePaise } = applyDeductions(amounts, deductions);

  function openSheet(deduction?: Deduction): void {
    setEditedDeduction(deduction);
    setIsSheetOpen(true);
  }

  function saveDeduction(savedDeduction: Deduction): void {
    setIsSheetOpen(false);
    onChange(
      editedDeduction
        ? deductions.map((deduction) =>
            deduction === editedDeduction ? savedDeduction : deduction
          )
        : [...deductions, savedDeduction]
    );
  }

  return (
    <>
      <Section title="Deductions">
        {deductions.length === 0 && (
          <AppText color="textSecondary">
            {balancePaise > 0
              ? 'List any unpaid bills or damage beyond normal wear. With none, the whole balance goes back.'
              : 'Unpaid rent uses up the deposit, so there is nothing to deduct from.'}
          </AppText>
        )}
        {deductions.map((deduction, index) => (
          <DeductionCard key={index} bookingId={bookingId} deduction={deduction}>
            <View className="flex-row gap-2">
              <Button
                variant="neutral"
                size="small"
                label="Remove"
                accessibilityLabel={`Remove ${deduction.reason}`}
                onPress={() => onChange(deductions.filter((other) => other !== deduction))}
                className="flex-1"
              />
              <Button
                variant="tonal"
                size="small"
                label="Edit"
                accessibilityLabel={`Edit ${deduction.reason}`}
                onPress={() => openSheet(deduction)}
                className="flex-1"
              />
            </View>
          </DeductionCard>
        ))}
        {balancePaise > 0 && deductions.length < maxDeductionCount && (
          <Button
            variant="outline"
            icon="add"
            label="Add a deduction"
            onPress={() => openSheet()}
          />
        )}
      </Section>
      <DeductionSheet
        rooms={moveInRecord?.rooms ?? []}
        isOpen={isSheetOpen}
        deduction={editedDeduction}
        maxPaise={balancePaise + (editedDeduction?.amountPaise ?? 0)}
        onSave={saveDeduction}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
