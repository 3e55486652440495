import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ListingSummary } from '../../types/api';
import { SelectionMark, Touchable } from '../common';
import { CompactListingCard } from '../listings/CompactListingCard';

interface SelectableHomeCardProps {
  listing: ListingSummary;
  isSelected: boolean;
  onToggle: () => void;
}

/** A checkbox covers the card, so a press anywhere selects the home instead of opening it. */
export function SelectableHomeCard({
  listing,
  isSelected,
  onToggle,
}: SelectableHomeCardProps): ReactNode {
  return (
    <View>
      <View aria-hidden>
        <CompactListingCard listing={listing} />
      </View>
      <Touchable
        role="checkbox"
        aria-label={`${listing.title}, ${listing.locality}`}
        aria-checked={isSelected}
        onPress={onToggle}
        className={`absolute inset-0 items-end rounded-card border-2 p-1.5 ${isSelected ? 'border-primary' : 'border-surface'}`}>
        <SelectionMark isSelected={isSelected} />
      </Touchable>
    </View>
  );
}
