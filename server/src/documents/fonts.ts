import { createRequire } from 'node:module';
import { openSync, type Font } from 'fontkit';

const require = createRequire(import.meta.url);

/** Unicode scripts with a Noto Sans family of their own. Noto Sans itself has Latin and ₹. */
const INDIAN_SCRIPTS = [
  'Arabic',
  'Bengali',
  'Devanagari',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Meetei_Mayek',
  'Ol_Chiki',
  'Oriya',
  'Tamil',
  'Telugu',
];

const FONT_STYLES = { regular: '400Regular', bold: '700Bold' };
export type FontWeight = keyof typeof FONT_STYLES;

export interface FontRun {
  text: string;
  fontPath: string;
  isRightToLeft: boolean;
}

function toScriptClass(script: string): string {
  return `\\p{Script=${script}}`;
}

/** Matches words of `script`, with their joiners and the spaces between them, in a group of its name. */
function toScriptGroup(script: string): string {
  const letter = toScriptClass(script);
  return `(?<${script}>${letter}(?: ?${letter}|\\p{Script=Inherited})*)`;
}

const OTHER_TEXT = `[^${INDIAN_SCRIPTS.map(toScriptClass).join('')}]+`;
const RUN_PATTERN = new RegExp([...INDIAN_SCRIPTS.map(toScriptGroup), OTHER_TEXT].join('|'), 'gu');

function resolveFontPath(script: string | undefined, weight: FontWeight): string {
  const familyWords = ['Noto', 'Sans', ...(script?.split('_') ?? [])];
  const packageName = `@expo-google-fonts/${familyWords.join('-').toLowerCase()}`;
  const style = FONT_STYLES[weight];
  return require.resolve(`${packageName}/${style}/${familyWords.join('')}_${style}.ttf`);
}

const fontsByPath = new Map<string, Font>();

/** Documents share one object for each font, because parsing it takes longer than drawing a page. */
export function loadFont(fontPath: string): Font {
  const font = fontsByPath.get(fontPath) ?? (openSync(fontPath) as Font);
  fontsByPath.set(fontPath, font);
  return font;
}

/** pdfkit has no font fallback, so each run of one script is drawn with that script's font. */
export function splitFontRuns(text: string, weight: FontWeight): FontRun[] {
  return Array.from(text.matchAll(RUN_PATTERN), (match) => {
    const script = INDIAN_SCRIPTS.find((name) => match.groups?.[name] !== undefined);
    return {
      text: match[0],
      fontPath: resolveFontPath(script, weight),
      isRightToLeft: script === 'Arabic',
    };
  });
}
