import { ROOM_CONDITIONS, UNCHECKED_ROOM_APPEARANCE } from '../constants/moveIn';
import type { MoveInRoom } from '../types/api';
import type { StatusAppearance } from '../types/display';
import { formatQuantity } from './text';

export function getRoomAppearance({ condition }: MoveInRoom): Required<StatusAppearance> {
  return condition === null ? UNCHECKED_ROOM_APPEARANCE : ROOM_CONDITIONS[condition];
}

export function countCheckedRooms(rooms: MoveInRoom[]): number {
  return rooms.filter(({ condition }) => condition !== null).length;
}

/** Returns a line such as "Worn · 2 photos · Notes". */
export function summarizeRoom(room: MoveInRoom): string {
  const parts = [
    getRoomAppearance(room).label,
    room.photos.length > 0 && formatQuantity(room.photos.length, 'photo'),
    room.notes !== '' && 'Notes',
  ];
  return parts.filter(Boolean).join(' · ');
}
