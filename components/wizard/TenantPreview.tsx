import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import type { WizardForm } from '../../hooks/useWizardForm';
import { getPhotoUri } from '../../services/drafts/draftState';
import { getToday } from '../../services/serverClock';
import { parseFormValues } from '../../utils/listingForm';
import { AppText, IconButton, Screen } from '../common';
import { ListingDetails } from '../listings/ListingDetails';
import type { ListingContent } from '../listings/ListingSections';
import { PhotoGallery } from '../listings/PhotoGallery';

const INITIALS_PATTERN = /^[A-Z]$|\./;

interface TenantPreviewProps {
  /** Every step before the last one is valid. */
  form: WizardForm;
  onClose: () => void;
}

/** The draft as a tenant without a booking will see it once it is verified. */
function toListingContent({ values, city }: WizardForm, ownerName: string): ListingContent {
  const fields = parseFormValues(values);
  return {
    ...fields,
    status: 'verified',
    cityName: city?.name ?? '',
    locality: values.locality,
    lat: Number(fields.lat),
    lng: Number(fields.lng),
    rentPaise: Number(fields.rentPaise),
    depositPaise: Number(fields.depositPaise),
    tokenPaise: Number(fields.tokenPaise),
    availableFrom: fields.availableFrom ?? getToday(),
    ownerFirstName: ownerName.split(' ').find((word) => !INITIALS_PATTERN.test(word)) ?? ownerName,
    ownerPhone: null,
    address: null,
    isLocationExact: false,
  };
}

export function TenantPreview({ form, onClose }: TenantPreviewProps): ReactNode {
  const user = useCurrentUser();
  const insets = useScreenInsets();
  const photoUris = form.draft.photos.flatMap(
    (photo) => getPhotoUri(form.draft, photo, 'url') ?? []
  );
  useBackButton(true, onClose);

  return (
    <Screen>
      <View
        style={{ paddingTop: insets.top }}
        className="flex-row items-center gap-3 px-gutter pb-3">
        <IconButton icon="close" label="Close the preview" onPress={onClose} />
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            Preview
          </AppText>
          <AppText variant="caption" color="textSecondary">
            What tenants see once it is verified
          </AppText>
        </View>
      </View>
      <ScrollView className="bg-surface" contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <PhotoGallery photos={photoUris.map((uri) => ({ uri }))} overlap={RADII.sheet} />
        <View className="rounded-t-sheet bg-surface px-gutter py-5">
          <ListingDetails listing={toListingContent(form, user.name)} />
        </View>
      </ScrollView>
    </Screen>
  );
}
