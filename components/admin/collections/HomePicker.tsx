import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ListingEntry } from '../../../types/api';
import { formatQuantity } from '../../../utils/text';
import { ActionBar, Button, Card, SelectionMark, Touchable } from '../../common';
import { ListingEntryRow } from '../ListingEntryRow';
import { PublishedListingSearch } from '../PublishedListingSearch';

interface HomePickerProps {
  cityId: string;
  homes: ListingEntry[];
  onChange: (homes: ListingEntry[]) => void;
  onDone: () => void;
}

export function HomePicker({ cityId, homes, onChange, onDone }: HomePickerProps): ReactNode {
  // Going back returns to the form instead of leaving the editor.
  usePreventRemove(true, onDone);

  function renderListing(listing: ListingEntry): ReactElement {
    const isChosen = homes.some(({ id }) => id === listing.id);
    return (
      <Card className="px-3">
        <Touchable
          role="checkbox"
          aria-checked={isChosen}
          onPress={() =>
            onChange(isChosen ? homes.filter(({ id }) => id !== listing.id) : [...homes, listing])
          }>
          <ListingEntryRow
            listing={listing}
            trailing={<SelectionMark isSelected={isChosen} size={26} />}
          />
        </Touchable>
      </Card>
    );
  }

  return (
    <>
      <View className="flex-1">
        <PublishedListingSearch cityId={cityId} renderListing={renderListing} />
      </View>
      <ActionBar>
        <Button
          label={`Done · ${formatQuantity(homes.length, 'home')}`}
          onPress={onDone}
          className="flex-1"
        />
      </ActionBar>
    </>
  );
}
