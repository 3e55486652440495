import type { Slot, Visit, VisitStatus } from '../types/api';
import type { LabelledIcon, StatusAppearance } from '../types/display';
import { countDaysBetween, formatDate, formatTime, getIndiaHour, toBusinessDate } from './dates';
import { formatPastDay } from './dayHeadings';

const STATUS_APPEARANCES: Record<VisitStatus, StatusAppearance> = {
  requested: { label: 'Requested', tone: 'warning', icon: 'time' },
  scheduled: { label: 'Scheduled', tone: 'info', icon: 'calendar-clear' },
  completed: { label: 'Completed', tone: 'success', icon: 'checkmark-circle' },
  cancelled: { label: 'Cancelled', tone: 'muted', icon: 'close-circle' },
  no_show: { label: 'No-show', tone: 'danger', icon: 'alert-circle' },
};

const SLOT_ENDED_APPEARANCE: StatusAppearance = {
  label: 'Slot ended',
  tone: 'warning',
  icon: 'time',
};

const DAY_PERIODS = [
  { label: 'Morning', icon: 'partly-sunny-outline', startHour: 0, endHour: 12 },
  { label: 'Afternoon', icon: 'sunny-outline', startHour: 12, endHour: 16 },
  { label: 'Evening', icon: 'moon-outline', startHour: 16, endHour: 24 },
] as const;

export function getVisitAppearance({ status, isActive }: Visit): StatusAppearance {
  return status === 'scheduled' && !isActive ? SLOT_ENDED_APPEARANCE : STATUS_APPEARANCES[status];
}

/** `Yesterday`, `Today`, `Tomorrow`, `Tue, 12 Jan`, or `30 Dec 2026` for an earlier year. */
export function formatVisitDay(startsAt: string, today: string): string {
  const date = toBusinessDate(startsAt);
  if (date <= today) return formatPastDay(date, today);
  return countDaysBetween(today, date) === 1 ? 'Tomorrow' : formatDate(date, 'EEE, d MMM');
}

/** `Tomorrow · 11:00 AM`. */
export function formatVisitStart(startsAt: string, today: string): string {
  return `${formatVisitDay(startsAt, today)} · ${formatTime(startsAt)}`;
}

/** Omits a period that has no slot. */
export function groupSlotsByPeriod(slots: Slot[]): (LabelledIcon & { slots: Slot[] })[] {
  return DAY_PERIODS.map(({ label, icon, startHour, endHour }) => ({
    label,
    icon,
    slots: slots.filter((slot) => {
      const hour = getIndiaHour(slot.startsAt);
      return hour >= startHour && hour < endHour;
    }),
  })).filter((period) => period.slots.length > 0);
}
