import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Agreement } from '../../types/api';
import { formatRupees } from '../../utils/money';
import { PartyIdentity } from '../booking/PartyIdentity';
import { AppText, Card, FigureRow, Icon, Touchable } from '../common';
import { ClauseList } from './ClauseList';
import { TermsSheet } from './TermsSheet';

interface AgreementSummaryCardProps {
  agreement: Agreement;
}

export function AgreementSummaryCard({ agreement }: AgreementSummaryCardProps): ReactNode {
  const [isReadingTerms, setIsReadingTerms] = useState(false);

  return (
    <Card className="gap-3.5 px-4 pt-4">
      <View className="flex-row flex-wrap gap-2">
        <PartyIdentity party="tenant" name={agreement.tenantName} />
        <PartyIdentity party="owner" name={agreement.ownerName} />
      </View>
      <View className="rounded-input bg-background px-3.5 py-2.5">
        <FigureRow
          figures={[
            { label: 'Rent', value: formatRupees(agreement.rentPaise) },
            { label: 'Deposit', value: formatRupees(agreement.depositPaise) },
            { label: 'Lease', value: `${agreement.leaseMonths} months` },
          ]}
        />
      </View>
      <ClauseList clauses={agreement.keyClauses} />
      <Touchable
        onPress={() => setIsReadingTerms(true)}
        className="min-h-12 flex-row items-center gap-2 border-t border-border">
        <AppText variant="label" weight="extrabold" color="primary" className="flex-1">
          Read all terms and house rules
        </AppText>
        <Icon name="chevron-forward" size={18} color="primary" />
      </Touchable>
      <TermsSheet
        isOpen={isReadingTerms}
        homeTitle={agreement.title}
        clauses={agreement.clauses}
        onClose={() => setIsReadingTerms(false)}
      />
    </Card>
  );
}
