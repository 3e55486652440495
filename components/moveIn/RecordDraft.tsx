import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAddRoom } from '../../hooks/useMoveInRecord';
import { useUnsavedRooms } from '../../hooks/useRoomDrafts';
import type { MoveInRecord, RoomType } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { countCheckedRooms, getRoomAppearance, summarizeRoom } from '../../utils/moveIn';
import {
  AppText,
  BrandCard,
  Button,
  IconTile,
  ListRow,
  Notice,
  OptionSheet,
  RowGroup,
  Section,
  StatusBadge,
} from '../common';
import { MeterReadingsSection } from './MeterReadingsSection';

interface RecordDraftProps {
  record: MoveInRecord;
}

function ProgressCard({ record: { rooms, lastDate } }: RecordDraftProps): ReactNode {
  return (
    <BrandCard>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText weight="bold" color="onBrand">
          Rooms checked
        </AppText>
        <StatusBadge
          variant="surface"
          tone="warning"
          icon="time"
          label={`By ${formatDate(lastDate, 'd MMM')}`}
        />
      </View>
      <AppText variant="display" color="onBrand">
        {`${countCheckedRooms(rooms)} of ${rooms.length}`}
      </AppText>
      <AppText variant="label" color="onBrand" className="max-w-[62%]">
        What you note now protects your deposit later.
      </AppText>
    </BrandCard>
  );
}

function RoomsSection({ record }: RecordDraftProps): ReactNode {
  const { bookingId, rooms, addableRoomTypes } = record;
  const navigation = useAppNavigation();
  const unsavedRooms = useUnsavedRooms(rooms);
  const [isChoosingType, setIsChoosingType] = useState(false);
  const addition = useAddRoom(bookingId);
  const openRoom = (roomId: string): void =>
    navigation.navigate('MoveInRoom', { bookingId, roomId });

  function addAndOpenRoom(type: RoomType): void {
    const id = randomUUID();
    addition.mutate({ id, type }, { onSuccess: () => openRoom(id) });
  }

  return (
    <Section title="Rooms">
      <RowGroup>
        {rooms.map((room) => (
          <ListRow
            key={room.id}
            leading={<IconTile {...getRoomAppearance(room)} />}
            title={room.name}
            subtitle={summarizeRoom(room)}
            trailing={
              unsavedRooms.includes(room) && <StatusBadge tone="warning" label="Not saved" />
            }
            onPress={() => openRoom(room.id)}
          />
        ))}
      </RowGroup>
      {addableRoomTypes.length > 0 && (
        <Button
          requiresConnection
          variant="tonal"
          size="small"
          icon="add"
          label="Add a room"
          isLoading={addition.isPending}
          onPress={() => setIsChoosingType(true)}
        />
      )}
      <OptionSheet
        title="Add a room"
        isOpen={isChoosingType}
        options={addableRoomTypes.map((type) => ({ value: type, label: type }))}
        value={null}
        onChange={addAndOpenRoom}
        onClose={() => setIsChoosingType(false)}
      />
    </Section>
  );
}

/** The tenant's checklist, while the record can be edited. */
export function RecordDraft({ record }: RecordDraftProps): ReactNode {
  return (
    <>
      <ProgressCard record={record} />
      <RoomsSection record={record} />
      <MeterReadingsSection record={record} />
      <Notice
        icon="time-outline"
        message={`If you have not sent this by the end of ${formatDate(record.lastDate, 'd MMMM')}, we send what you have saved.`}
      />
    </>
  );
}
