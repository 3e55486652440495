import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Settlement } from '../../types/api';
import { ActionBar, Button } from '../common';
import {
  AcceptButton,
  CloseSettlementButton,
  ConfirmReturnButton,
  DisputeButton,
  RecordUtrButton,
} from './SettlementButtons';

interface SettlementActionBarProps {
  settlement: Settlement;
}

export function SettlementActionBar({ settlement }: SettlementActionBarProps): ReactNode {
  const navigation = useAppNavigation();
  const { bookingId, canPropose, canAccept, canRecordUtr, canConfirm, canClose } = settlement;
  if (!(canPropose || canAccept || canRecordUtr || canConfirm || canClose)) return null;

  return (
    <ActionBar offlineMessage="Reconnect to continue.">
      {canPropose && (
        <Button
          variant={settlement.turn === 'owner' ? 'primary' : 'outline'}
          label={settlement.version === 0 ? 'Propose a settlement' : 'Revise the proposal'}
          onPress={() => navigation.navigate('SettlementProposal', { bookingId })}
          className="flex-1"
        />
      )}
      {settlement.canDispute && <DisputeButton settlement={settlement} />}
      {canAccept && <AcceptButton settlement={settlement} />}
      {canRecordUtr && <RecordUtrButton settlement={settlement} />}
      {canConfirm && <ConfirmReturnButton settlement={settlement} />}
      {canClose && <CloseSettlementButton settlement={settlement} />}
    </ActionBar>
  );
}
