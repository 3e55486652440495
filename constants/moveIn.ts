import type { MeterReadings, MoveInStatus, RoomCondition } from '../types/api';
import type { StatusAppearance } from '../types/display';

export const ROOM_CONDITIONS: Record<RoomCondition, Required<StatusAppearance>> = {
  good: { label: 'Good', tone: 'success', icon: 'checkmark-circle' },
  worn: { label: 'Worn', tone: 'warning', icon: 'alert-circle' },
  damaged: { label: 'Damaged', tone: 'danger', icon: 'warning' },
};

export const UNCHECKED_ROOM_APPEARANCE: Required<StatusAppearance> = {
  label: 'Not checked',
  tone: 'muted',
  icon: 'ellipse-outline',
};

export const MOVE_IN_STATUS_APPEARANCES: Record<MoveInStatus, StatusAppearance> = {
  draft: { label: 'Not sent', tone: 'muted', icon: 'create' },
  submitted: { label: 'In review', tone: 'warning', icon: 'time' },
  accepted: { label: 'Accepted', tone: 'success', icon: 'lock-closed' },
  commented: { label: 'Final', tone: 'info', icon: 'lock-closed' },
  missed: { label: 'Closed', tone: 'muted' },
};

export const METERS: Record<keyof MeterReadings, { label: string; hint: string }> = {
  electricityReading: { label: 'Electricity', hint: 'The number beside “kWh” on the meter.' },
  waterReading: { label: 'Water', hint: 'Leave it empty if the home has no meter of its own.' },
  gasReading: { label: 'Piped gas', hint: 'Leave it empty if you use a cylinder.' },
};
