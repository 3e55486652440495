import type { ReactNode } from 'react';
import type { Tone } from '../../constants/theme';
import { useOpenPrivateRoute } from '../../hooks/useOpenPrivateRoute';
import type { IconName } from '../../types/display';
import { Card, EmptyView, IconTile, ListRow, RowGroup } from '../common';

const BENEFITS: { icon: IconName; tone: Tone; title: string; subtitle: string }[] = [
  {
    icon: 'shield-checkmark-outline',
    tone: 'success',
    title: 'We verify your home',
    subtitle: 'Your address and number stay private until a tenant books.',
  },
  {
    icon: 'walk-outline',
    tone: 'info',
    title: 'Our guides show it',
    subtitle: 'You see every visit that is booked.',
  },
  {
    icon: 'wallet-outline',
    tone: 'warning',
    title: 'Sign and get paid here',
    subtitle: 'We remind your tenant before rent is due.',
  },
];

export function FirstListingInvitation(): ReactNode {
  const openPrivateRoute = useOpenPrivateRoute();

  return (
    <>
      <Card size="large" className="">
        <EmptyView
          illustration="noListings"
          title="Rent out your home"
          message="Six short steps, and no brokerage."
          action={{
            label: 'Add property',
            icon: 'add',
            onPress: () => openPrivateRoute({ name: 'ListingWizard', params: {} }),
          }}
        />
      </Card>
      <RowGroup>
        {BENEFITS.map(({ icon, tone, ...text }) => (
          <ListRow key={icon} leading={<IconTile icon={icon} tone={tone} />} {...text} />
        ))}
      </RowGroup>
    </>
  );
}
