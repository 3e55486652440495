import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVerificationQueue } from '../../hooks/useVerification';
import { formatCount } from '../../utils/money';
import { RowGroup, Section, TextLink } from '../common';
import { QueuedListingRow } from './QueuedListingRow';

const PREVIEW_COUNT = 2;

interface NextToVerifySectionProps {
  cityId: string | undefined;
}

export function NextToVerifySection({ cityId }: NextToVerifySectionProps): ReactNode {
  const navigation = useAppNavigation();
  const queue = useVerificationQueue(cityId).data?.firstPage;
  if (!queue || queue.totalCount === 0) return null;

  return (
    <Section
      title="Next to verify"
      trailing={
        <TextLink
          label={`See all ${formatCount(queue.totalCount)}`}
          onPress={() => navigation.navigate('VerificationQueue', { cityId })}
        />
      }>
      <RowGroup>
        {queue.items.slice(0, PREVIEW_COUNT).map((listing) => (
          <QueuedListingRow key={listing.id} listing={listing} cityId={cityId} />
        ))}
      </RowGroup>
    </Section>
  );
}
