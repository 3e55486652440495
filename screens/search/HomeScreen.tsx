import type { ReactNode } from 'react';
import { AppText, HeroHeader, Screen } from '../../components/common';

export function HomeScreen(): ReactNode {
  return (
    <Screen>
      <HeroHeader skyline="full">
        <AppText role="heading" variant="title" color="onBrand">
          {'Find your home.\nPay no brokerage.'}
        </AppText>
      </HeroHeader>
    </Screen>
  );
}
