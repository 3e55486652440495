const LIGHT_COLORS = {
  background: '#F5F8FB',
  surface: '#FFFFFF',
  surfaceMuted: '#EDF2F7',
  border: '#E0E7EF',
  borderStrong: '#7C8CA3',
  textPrimary: '#0F1F33',
  textSecondary: '#56667B',
  primary: '#0869C2',
  /** Fills of charts and progress bars. Not for text. */
  primarySoft: '#B5DFFB',
  onBrand: '#06283D',
  onAction: '#FFFFFF',

  success: '#046C56',
  successContainer: '#DAF8EE',
  info: '#0869C2',
  infoContainer: '#E5F4FE',
  warning: '#8F4B00',
  warningContainer: '#FFF1D6',
  danger: '#B92335',
  dangerContainer: '#FDE9EB',
  muted: '#56667B',
  mutedContainer: '#EDF2F7',

  /** Banners, toasts and floating pills, which are dark in both themes. */
  inverse: '#0F1F33',
  onInverse: '#FFFFFF',
  inversePrimary: '#5CC2FF',
  /** Behind text on a photo. */
  scrim: '#0F172AC2',
  /** Behind a sheet or a dialog. */
  backdrop: '#020617A3',

  mapLand: '#E9EEF3',
  mapRoad: '#FFFFFF',
  mapHighway: '#FBE7B2',
  mapPark: '#CDEBD6',
  mapWater: '#B3DCF7',
  /** The circle around an approximate location. */
  mapArea: '#10A0F72E',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Tone = 'success' | 'info' | 'warning' | 'danger' | 'muted';
export type GradientName = 'brand' | 'action' | 'tabIcon';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  gradients: Record<GradientName, [from: string, to: string]>;
  /** Values for the `boxShadow` style. */
  shadows: Record<'card' | 'overlay' | 'action', string | undefined>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  gradients: {
    brand: ['#10A0F7', '#01E8AD'],
    action: ['#0A6FE0', '#00837B'],
    tabIcon: ['#0A7CF0', '#00A18A'],
  },
  shadows: {
    card: '0px 2px 12px rgba(15, 42, 74, 0.07)',
    overlay: '0px 6px 20px rgba(15, 42, 74, 0.16)',
    action: '0px 6px 16px rgba(16, 160, 247, 0.32)',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...LIGHT_COLORS,
    background: '#0F172A',
    surface: '#1E293B',
    surfaceMuted: '#2A384D',
    border: '#334155',
    textPrimary: '#F1F5F9',
    textSecondary: '#A7B5C8',
    primary: '#5CC2FF',
    primarySoft: '#24567F',
    onBrand: '#FFFFFF',
    onAction: '#06283D',
    success: '#4FE3B8',
    successContainer: '#0E3D38',
    info: '#5CC2FF',
    infoContainer: '#12375A',
    warning: '#FFC966',
    warningContainer: '#45351A',
    danger: '#FF9AA5',
    dangerContainer: '#4A2230',
    muted: '#A7B5C8',
    mutedContainer: '#2A384D',
    mapLand: '#141E31',
    mapRoad: '#243148',
    mapHighway: '#4A4330',
    mapPark: '#143733',
    mapWater: '#12375A',
  },
  gradients: {
    brand: ['#0A4585', '#04655E'],
    action: ['#10A0F7', '#01E8AD'],
    tabIcon: ['#10A0F7', '#01E8AD'],
  },
  shadows: { ...LIGHT_THEME.shadows, card: undefined },
};

export const FONT_FAMILIES = {
  semibold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extrabold: 'Nunito_800ExtraBold',
};

export const TEXT_STYLES = {
  display: { fontSize: 30, lineHeight: 36, fontFamily: FONT_FAMILIES.extrabold },
  title: { fontSize: 24, lineHeight: 29, fontFamily: FONT_FAMILIES.extrabold },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.extrabold },
  subheading: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.extrabold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: FONT_FAMILIES.semibold },
  label: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.bold },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.semibold },
  micro: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.bold },
};

export const RADII = { tag: 8, input: 12, card: 16, sheet: 24, hero: 32 };

/** The horizontal margin of a screen. */
export const GUTTER = 24;

/** For sheets, banners, list items and the mode switch. */
export const TRANSITION_DURATION_MS = 280;
