import type { FontWeight } from './fonts.js';

export const COLORS = {
  text: '#0F1F33',
  secondaryText: '#56667B',
  border: '#E0E7EF',
  panel: '#F5F8FB',
  onBrand: '#06283D',
  brandStart: '#10A0F7',
  brandEnd: '#01E8AD',
};

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 52, footerHeight: 64 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

export interface TextStyle {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  color: string;
}

export const TEXT_STYLES = {
  brand: { size: 20, lineHeight: 28, weight: 'bold', color: COLORS.onBrand },
  title: { size: 20, lineHeight: 30, weight: 'bold', color: COLORS.text },
  figure: { size: 13, lineHeight: 20, weight: 'bold', color: COLORS.text },
  heading: { size: 11, lineHeight: 17, weight: 'bold', color: COLORS.text },
  body: { size: 10, lineHeight: 15, weight: 'regular', color: COLORS.text },
  value: { size: 10, lineHeight: 15, weight: 'bold', color: COLORS.text },
  label: { size: 10, lineHeight: 15, weight: 'regular', color: COLORS.secondaryText },
  note: { size: 8.5, lineHeight: 13, weight: 'regular', color: COLORS.secondaryText },
} satisfies Record<string, TextStyle>;
