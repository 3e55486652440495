import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BookingParty } from '../../types/api';
import { PARTY_LABELS } from '../../utils/bookings';
import { formatPhone } from '../../utils/text';
import { AppText, Avatar } from '../common';

interface PartyIdentityProps {
  party: BookingParty;
  name: string;
  phone?: string | null;
}

export function PartyIdentity({ party, name, phone }: PartyIdentityProps): ReactNode {
  const label = PARTY_LABELS[party];

  return (
    <View className="shrink grow flex-row items-center gap-2.5">
      <Avatar name={name} tone={party === 'owner' ? 'success' : 'info'} />
      <View accessible className="shrink">
        <AppText weight="extrabold" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {phone ? `${label} · ${formatPhone(phone)}` : label}
        </AppText>
      </View>
    </View>
  );
}
