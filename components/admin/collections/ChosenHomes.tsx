import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PROPERTY_STATUS_APPEARANCES } from '../../../constants/listings';
import type { ListingEntry } from '../../../types/api';
import { moveItem } from '../../../utils/arrays';
import { Card, Divider, IconButton, Notice, Section, StatusBadge, TextLink } from '../../common';
import { ListingEntryRow } from '../ListingEntryRow';
import { OrderButtons } from './OrderButtons';

interface ChosenHomesProps {
  homes: ListingEntry[];
  onChange: (homes: ListingEntry[]) => void;
  onAdd: () => void;
}

export function ChosenHomes({ homes, onChange, onAdd }: ChosenHomesProps): ReactNode {
  return (
    <Section
      title="Homes"
      count={homes.length}
      trailing={<TextLink icon="add" label="Choose homes" onPress={onAdd} />}>
      {homes.length === 0 && (
        <Notice tone="info" message="Tenants see a collection once it has an available home." />
      )}
      {homes.map((home, index) => (
        <Card key={home.id} className="px-3">
          <ListingEntryRow
            listing={home}
            action={
              <IconButton
                variant="plain"
                icon="close"
                label={`Remove ${home.title}`}
                onPress={() => onChange(homes.filter(({ id }) => id !== home.id))}
              />
            }
          />
          <Divider />
          <View className="flex-row items-center justify-between">
            <StatusBadge {...PROPERTY_STATUS_APPEARANCES[home.status]} />
            <OrderButtons
              title={home.title}
              index={index}
              itemCount={homes.length}
              onMove={(toIndex) => onChange(moveItem(homes, home, toIndex))}
            />
          </View>
        </Card>
      ))}
    </Section>
  );
}
