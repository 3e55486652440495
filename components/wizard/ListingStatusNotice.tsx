import type { ReactNode } from 'react';
import { getReverifiedEdits } from '../../services/drafts/draftState';
import type { ListingDraft } from '../../types/listingDrafts';
import { Notice } from '../common';

interface ListingStatusNoticeProps {
  draft: ListingDraft;
}

/** Says what saving does to a submitted listing, or why it was rejected. */
export function ListingStatusNotice({ draft }: ListingStatusNoticeProps): ReactNode {
  const { status, rejectReason } = draft.serverListing ?? {};

  if (status === 'rejected') {
    return <Notice tone="danger" icon="alert-circle" message={`To fix: ${rejectReason}`} />;
  }
  if (status === 'pending') {
    return (
      <Notice
        tone="info"
        icon="time"
        message="This home is waiting for verification. We see your changes once you save."
      />
    );
  }
  if (status !== 'verified') return null;

  return getReverifiedEdits(draft).length > 0 ? (
    <Notice
      tone="warning"
      icon="alert-circle"
      message="If you save these changes, your home is hidden until we verify it again."
    />
  ) : (
    <Notice
      tone="success"
      icon="shield-checkmark"
      message="This home is live. Tenants see your changes only after you save."
    />
  );
}
