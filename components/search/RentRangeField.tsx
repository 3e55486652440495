import { RangeSlider } from '@react-native-assets/slider';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { RENT_STOPS_PAISE } from '../../constants/search';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useRentHistogram } from '../../hooks/useListingResults';
import type { ListingQuery } from '../../services/search';
import type { SearchFilters } from '../../types/api';
import { playSelectionHaptic } from '../../utils/haptics';
import { formatRupees } from '../../utils/money';
import { formatRentRange } from '../../utils/searchFilters';
import { AppText, OptionSheet, TextLink } from '../common';
import { RentHistogram } from './RentHistogram';

/** The position after the last stop, which means no upper limit. */
const OPEN_END_INDEX = RENT_STOPS_PAISE.length;
const THUMB_SIZE = 28;
/** A 44-point touch area whose track lies just below the bars. */
const SLIDER_STYLE = { height: 44, marginTop: -19 };

interface RentRangeFieldProps {
  /** The search that the histogram describes. */
  query: ListingQuery;
  filters: SearchFilters;
  onChange: (changes: SearchFilters) => void;
}

interface RentLimitPickerProps {
  label: 'Min' | 'Max';
  stops: number[];
  value: number | undefined;
  onChange: (paise: number | undefined) => void;
}

/** A typed amount can lie between stops, so the thumbs take the nearest ones outside the range. */
function toSliderRange({ rentMin = 0, rentMax = Infinity }: SearchFilters): [number, number] {
  const start = RENT_STOPS_PAISE.filter((stop) => stop <= rentMin).length - 1;
  const end = RENT_STOPS_PAISE.filter((stop) => stop < rentMax).length;
  return [start, Math.max(end, start + 1)];
}

/** Sets a limit from a list, for people who cannot drag the slider. */
function RentLimitPicker({ label, stops, value, onChange }: RentLimitPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const options = stops.map((stop) => ({ value: stop, label: formatRupees(stop) }));

  return (
    <>
      <TextLink
        icon="chevron-expand-outline"
        label={`${label}: ${value === undefined ? 'Any' : formatRupees(value)}`}
        color="textSecondary"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<number | undefined>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`${label} rent`}
        options={[{ value: undefined, label: 'Any' }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

export function RentRangeField({ query, filters, onChange }: RentRangeFieldProps): ReactNode {
  const { colors } = useAppearance();
  const { data: homeCounts = RENT_STOPS_PAISE.map(() => 0) } = useRentHistogram(query);
  const { rentMin, rentMax } = filters;
  const range = toSliderRange(filters);

  // Only the thumb that moved changes its limit, so a typed amount on the other side stays exact.
  function moveThumb([start, end]: [number, number]): void {
    if (start === range[0] && end === range[1]) return;
    playSelectionHaptic();
    if (start === range[0]) onChange({ rentMax: RENT_STOPS_PAISE[end] });
    else onChange({ rentMin: start === 0 ? undefined : RENT_STOPS_PAISE[start] });
  }

  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" variant="label" weight="extrabold">
          Monthly rent
        </AppText>
        <AppText weight="extrabold" color="primary">
          {formatRentRange(filters) ?? 'Any rent'}
        </AppText>
      </View>
      <View aria-hidden style={{ paddingHorizontal: THUMB_SIZE / 2 }} className="pt-2">
        <RentHistogram homeCounts={homeCounts} selectedRange={range} />
        <RangeSlider
          testID="rent-slider"
          range={range}
          minimumValue={0}
          maximumValue={OPEN_END_INDEX}
          step={1}
          onValueChange={moveThumb}
          inboundColor={colors.primary}
          outboundColor={colors.border}
          thumbSize={THUMB_SIZE}
          thumbTintColor={colors.surface}
          thumbStyle={{ borderWidth: 2, borderColor: colors.primary }}
          style={SLIDER_STYLE}
        />
      </View>
      <View className="flex-row justify-between">
        <RentLimitPicker
          label="Min"
          stops={RENT_STOPS_PAISE.filter((stop) => stop > 0 && stop < (rentMax ?? Infinity))}
          value={rentMin}
          onChange={(paise) => onChange({ rentMin: paise })}
        />
        <RentLimitPicker
          label="Max"
          stops={RENT_STOPS_PAISE.filter((stop) => stop > (rentMin ?? 0))}
          value={rentMax}
          onChange={(paise) => onChange({ rentMax: paise })}
        />
      </View>
    </View>
  );
}
