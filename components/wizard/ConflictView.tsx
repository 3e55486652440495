import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LISTING_PART_LABELS } from '../../constants/listingWizard';
import type { WizardForm } from '../../hooks/useWizardForm';
import { resolveConflict } from '../../services/drafts/draftMerge';
import type { EditableListing } from '../../types/api';
import { formatListingField } from '../../utils/listingFieldText';
import { toFormValues } from '../../utils/listingForm';
import { ActionBar, AppText, Button, Card, Screen, ScreenHeader, ScrollContent } from '../common';

interface ConflictViewProps {
  form: WizardForm;
  serverListing: EditableListing;
}

/** Shows each field that was edited both here and elsewhere, and lets the owner choose a side. */
export function ConflictView({ form, serverListing }: ConflictViewProps): ReactNode {
  const sides = [
    { label: 'Saved version', values: toFormValues(serverListing), className: 'bg-surface-muted' },
    { label: 'On this phone', values: form.values, className: 'bg-info-container' },
  ];
  // The two coordinates of the pin share a label, and so a card.
  const fieldsByLabel = new Map(
    form.draft.conflictingFields.map((name) => [LISTING_PART_LABELS[name], name])
  );

  return (
    <Screen>
      <ScreenHeader title="Choose what to keep" />
      <ScrollContent>
        <AppText color="textSecondary">
          These details were also changed on another device. Everything else that you entered is
          kept either way.
        </AppText>
        {[...fieldsByLabel].map(([fieldLabel, name]) => (
          <Card key={name} className="gap-2.5 p-4">
            <AppText variant="subheading">{fieldLabel}</AppText>
            <View className="flex-row gap-2.5">
              {sides.map(({ label, values, className }) => (
                <View
                  key={label}
                  accessible
                  className={`flex-1 gap-0.5 rounded-input p-3 ${className}`}>
                  <AppText variant="micro" color="textSecondary">
                    {label}
                  </AppText>
                  <AppText weight="bold">
                    {formatListingField(name, values, form.cities) || 'Empty'}
                  </AppText>
                </View>
              ))}
            </View>
          </Card>
        ))}
      </ScrollContent>
      <ActionBar>
        <Button
          variant="neutral"
          label="Use saved"
          onPress={() => form.editDraft((draft) => resolveConflict(draft, 'server'))}
          className="flex-1"
        />
        <Button
          label="Keep mine"
          onPress={() => form.editDraft((draft) => resolveConflict(draft, 'local'))}
          className="flex-1"
        />
      </ActionBar>
    </Screen>
  );
}
