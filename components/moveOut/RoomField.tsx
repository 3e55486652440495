import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MoveInRoom } from '../../types/api';
import { Chip, FieldFrame } from '../common';
import { RoomAtMoveIn } from './RoomAtMoveIn';

interface RoomFieldProps {
  rooms: MoveInRoom[];
  value: string | null;
  onChange: (roomId: string | null) => void;
}

/** Renders nothing for a lease without a move-in record. */
export function RoomField({ rooms, value, onChange }: RoomFieldProps): ReactNode {
  if (rooms.length === 0) return null;
  const selectedRoom = rooms.find(({ id }) => id === value);

  return (
    <>
      <FieldFrame label="Room">
        <View role="radiogroup" aria-label="Room" className="flex-row flex-wrap gap-2">
          {[...rooms, { id: null, name: 'No room' }].map(({ id, name }) => (
            <Chip
              key={id ?? name}
              role="radio"
              label={name}
              isSelected={id === value}
              onPress={() => onChange(id)}
            />
          ))}
        </View>
      </FieldFrame>
      {selectedRoom && <RoomAtMoveIn room={selectedRoom} />}
    </>
  );
}
