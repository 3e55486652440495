import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from '../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface LabelledIcon {
  label: string;
  icon: IconName;
}

/** How a status looks. Spread it into a `StatusBadge`. */
export interface StatusAppearance {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** One choice of a chip row, a segmented control or an option sheet. */
export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface LabelledAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}
