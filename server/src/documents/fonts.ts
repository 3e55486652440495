import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** Unicode scripts with a Noto Sans family of their own. Noto Sans itself has Latin and ₹. */
const INDIAN_SCRIPTS = [
  'Devanagari',
  'Bengali',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Oriya',
  'Tamil',
  'Telugu',
];

const FONT_STYLES = { regular: '400Regular', bold: '700Bold' };
export type FontWeight = keyof typeof FONT_STYLES;

const SCRIPT_CLASSES = INDIAN_SCRIPTS.map((script) => `\\p{Script=${script}}`);

/** Matches a run of one Indian script, joiners included, in a group named after it, or a run of other text. */
const RUN_PATTERN = new RegExp(
  [
    ...INDIAN_SCRIPTS.map(
      (script) => `(?<${script}>\\p{Script=${script}}[\\p{Script=${script}}\\u200C\\u200D]*)`
    ),
    `[^${SCRIPT_CLASSES.join('')}]+`,
  ].join('|'),
  'gu'
);

export interface FontRun {
  text: string;
  fontPath: string;
}

function resolveFontPath(script: string | undefined, weight: FontWeight): string {
  const packageName = script ? `noto-sans-${script.toLowerCase()}` : 'noto-sans';
  const style = FONT_STYLES[weight];
  return require.resolve(
    `@expo-google-fonts/${packageName}/${style}/NotoSans${script ?? ''}_${style}.ttf`
  );
}

/** pdfkit has no font fallback, so each run of one script is drawn with that script's font. */
export function splitFontRuns(text: string, weight: FontWeight): FontRun[] {
  return Array.from(text.matchAll(RUN_PATTERN), (match) => {
    const script = INDIAN_SCRIPTS.find((name) => match.groups?.[name] !== undefined);
    return { text: match[0], fontPath: resolveFontPath(script, weight) };
  });
}
