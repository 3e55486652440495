import type { ReactNode } from 'react';
import { View } from 'react-native';
import { WIZARD_STEPS } from '../../constants/listingWizard';
import type { WizardForm } from '../../hooks/useWizardForm';
import { isPhotoUploaded } from '../../services/drafts/draftState';
import type { ListingStep } from '../../types/api';
import type { IconName } from '../../types/display';
import type { ListingFieldName } from '../../types/listingDrafts';
import { formatListingField } from '../../utils/listingFieldText';
import { findInvalidPart } from '../../utils/listingValidation';
import { formatQuantity } from '../../utils/text';
import { AppText, Icon, IconTile, RowGroup, Touchable } from '../common';

interface StepSummariesProps {
  form: WizardForm;
  onOpenStep: (step: ListingStep) => void;
}

interface StepSummary {
  step: ListingStep;
  icon: IconName;
  title: string;
  subtitle: string;
}

function listSummaries({ draft, values, cities }: WizardForm): StepSummary[] {
  const formatField = (name: ListingFieldName): string => formatListingField(name, values, cities);
  const waitingCount = draft.photos.filter((photo) => !isPhotoUploaded(draft, photo)).length;
  const ruleCount = values.houseRules.filter(Boolean).length;

  return [
    {
      step: 1,
      icon: 'home-outline',
      title: values.title,
      subtitle: `${formatField('type')} · ${formatField(values.type === 'pg' ? 'pgOccupants' : 'bhk')}`,
    },
    {
      step: 2,
      icon: 'location-outline',
      title: `${values.locality}, ${formatField('cityId')}`,
      subtitle: values.address,
    },
    {
      step: 3,
      icon: 'images-outline',
      title: formatQuantity(draft.photos.length, 'photo'),
      subtitle: waitingCount === 0 ? 'Uploaded' : `${waitingCount} still to upload`,
    },
    {
      step: 4,
      icon: 'wallet-outline',
      title: `${formatField('rentPaise')} /month`,
      subtitle: `Deposit ${formatField('depositPaise')} · Token ${formatField('tokenPaise')}`,
    },
    {
      step: 5,
      icon: 'sparkles-outline',
      title: formatField('furnishing'),
      subtitle: `${formatQuantity(values.amenities.length, 'amenity', 'amenities')} · ${formatQuantity(ruleCount, 'house rule')}`,
    },
  ];
}

/** One row for each earlier step: what it holds, or what it still needs. */
export function StepSummaries({ form, onOpenStep }: StepSummariesProps): ReactNode {
  return (
    <RowGroup>
      {listSummaries(form).map(({ step, icon, title, subtitle }) => {
        const invalidPart = findInvalidPart(form.errors, step);
        const error = invalidPart && form.errors[invalidPart];
        return (
          <Touchable
            key={step}
            accessibilityHint={`Opens step ${step}`}
            onPress={() => onOpenStep(step)}
            className="flex-row items-center gap-3 py-2.5">
            <IconTile icon={icon} tone={error ? 'danger' : 'info'} />
            <View className="flex-1">
              <AppText weight="extrabold" numberOfLines={2}>
                {error ? WIZARD_STEPS[step].name : title}
              </AppText>
              <AppText
                variant="caption"
                color={error ? 'danger' : 'textSecondary'}
                numberOfLines={2}>
                {error ?? subtitle}
              </AppText>
            </View>
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          </Touchable>
        );
      })}
    </RowGroup>
  );
}
