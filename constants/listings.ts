import type { Amenity, Furnishing, PgOccupants, PropertyStatus, PropertyType } from '../types/api';
import type { LabelledIcon, StatusAppearance } from '../types/display';
import { getKeys } from '../utils/arrays';

export const PROPERTY_TYPES: Record<PropertyType, LabelledIcon> = {
  flat: { label: 'Flat', icon: 'business-outline' },
  house: { label: 'House', icon: 'home-outline' },
  pg: { label: 'PG', icon: 'bed-outline' },
};

export const FURNISHINGS: Record<Furnishing, { label: string; shortLabel: string }> = {
  unfurnished: { label: 'Unfurnished', shortLabel: 'Unfurnished' },
  semi: { label: 'Semi-furnished', shortLabel: 'Semi' },
  full: { label: 'Fully furnished', shortLabel: 'Full' },
};

export const FURNISHING_OPTIONS = getKeys(FURNISHINGS).map((value) => ({
  value,
  label: FURNISHINGS[value].shortLabel,
}));

export const PG_OCCUPANTS: Record<PgOccupants, LabelledIcon> = {
  women: { label: 'For women', icon: 'woman-outline' },
  men: { label: 'For men', icon: 'man-outline' },
  anyone: { label: 'For anyone', icon: 'people-outline' },
};

/** 0 is a studio or a single room. */
export const BHK_VALUES = [0, 1, 2, 3, 4, 5];

export const AMENITIES: Record<Amenity, LabelledIcon> = {
  lift: { label: 'Lift', icon: 'swap-vertical-outline' },
  parking: { label: 'Parking', icon: 'car-outline' },
  power_backup: { label: 'Power backup', icon: 'flash-outline' },
  wifi: { label: 'Wi-Fi', icon: 'wifi-outline' },
  water_24x7: { label: '24×7 water', icon: 'water-outline' },
  gym: { label: 'Gym', icon: 'barbell-outline' },
  security: { label: 'Security', icon: 'shield-outline' },
  air_conditioning: { label: 'AC', icon: 'snow-outline' },
  balcony: { label: 'Balcony', icon: 'sunny-outline' },
  geyser: { label: 'Geyser', icon: 'thermometer-outline' },
  washing_machine: { label: 'Washing machine', icon: 'shirt-outline' },
  fridge: { label: 'Fridge', icon: 'ice-cream-outline' },
  piped_gas: { label: 'Piped gas', icon: 'flame-outline' },
  swimming_pool: { label: 'Swimming pool', icon: 'help-buoy-outline' },
  play_area: { label: 'Play area', icon: 'football-outline' },
  pet_friendly: { label: 'Pet friendly', icon: 'paw-outline' },
  meals: { label: 'Meals', icon: 'restaurant-outline' },
  housekeeping: { label: 'Housekeeping', icon: 'sparkles-outline' },
};

export const PROPERTY_STATUS_APPEARANCES: Record<PropertyStatus, StatusAppearance> = {
  draft: { label: 'Draft', tone: 'muted', icon: 'create' },
  pending: { label: 'Pending', tone: 'warning', icon: 'time' },
  verified: { label: 'Verified', tone: 'success', icon: 'shield-checkmark' },
  rejected: { label: 'Rejected', tone: 'danger', icon: 'alert-circle' },
  rented: { label: 'Rented', tone: 'info', icon: 'key' },
  archived: { label: 'Archived', tone: 'muted', icon: 'archive' },
};

/** Stands for an optional field that the owner left empty. */
export const NOT_GIVEN = 'Not given';
