import type { Config } from 'tailwindcss';
import { GUTTER, LIGHT_THEME, RADII } from './constants/theme';

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

// `surfaceMuted` becomes `bg-surface-muted`. AppearanceProvider sets the variables' values.
const themeColors = Object.fromEntries(
  Object.keys(LIGHT_THEME.colors).map((name) => [toKebabCase(name), `var(--${name})`])
);

const config: Config = {
  content: ['./{components,contexts,navigation,screens,adapters,dev}/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no typed export.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...themeColors, transparent: 'transparent', black: '#000000' },
    extend: {
      spacing: { gutter: `${GUTTER}px` },
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`])
      ),
    },
  },
};

export default config;
