import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { WizardForm } from '../../hooks/useWizardForm';
import { revertDraft } from '../../services/drafts/draftEdits';
import { hasUnsyncedInput } from '../../services/drafts/draftState';
import { EmptyView, Notice, Screen, ScreenHeader, ScrollContent } from '../common';

const ARCHIVED_TEXT = {
  title: 'This listing is archived',
  message: 'Relist it from its page to edit it again.',
};
const BOOKED_TEXT = {
  title: 'This home has a booking',
  message: 'You can edit it again once the booking is cancelled or the lease ends.',
};

interface LockedListingViewProps {
  form: WizardForm;
}

export function LockedListingView({ form }: LockedListingViewProps): ReactNode {
  const navigation = useAppNavigation();
  const text = form.draft.serverListing?.status === 'archived' ? ARCHIVED_TEXT : BOOKED_TEXT;

  return (
    <Screen>
      <ScreenHeader title="Edit property" />
      <ScrollContent>
        {hasUnsyncedInput(form.draft) && (
          <Notice
            tone="info"
            message="Your unsaved changes are kept on this phone."
            action={{ label: 'Discard', onPress: () => form.editDraft(revertDraft) }}
          />
        )}
        <EmptyView
          illustration="noListings"
          {...text}
          action={{
            label: 'View property',
            onPress: () => navigation.popTo('PropertyDashboard', { propertyId: form.draft.id }),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
