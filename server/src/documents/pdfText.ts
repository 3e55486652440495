import { loadFont, splitFontRuns, type FontRun } from './fonts.js';
import type { TextStyle } from './pdfTheme.js';

export type Pdf = PDFKit.PDFDocument;

export interface TextLine {
  text: string;
  style: TextStyle;
}

/** The position of the baseline within a line, from its top. */
const BASELINE_RATIO = 0.72;

/** Emoji with their modifiers. The fonts have no glyphs for them. */
const EMOJI_PATTERN = /(?:\p{Emoji_Presentation}|\p{Extended_Pictographic}\uFE0F)\uFE0F?\u200D?/gu;

const graphemeSegmenter = new Intl.Segmenter('en-IN', { granularity: 'grapheme' });

/** Also selects the run's font for the next drawing call. */
function measureRun(pdf: Pdf, run: FontRun, style: TextStyle): number {
  // @ts-expect-error -- pdfkit accepts a fontkit font, which @types/pdfkit does not declare.
  pdf.font(loadFont(run.fontPath));
  return pdf.fontSize(style.size).widthOfString(run.text);
}

export function measureLine(pdf: Pdf, { text, style }: TextLine): number {
  return splitFontRuns(text, style.weight).reduce(
    (width, run) => width + measureRun(pdf, run, style),
    0
  );
}

function wrapParagraph(pdf: Pdf, paragraph: string, style: TextStyle, maxWidth: number): string[] {
  const measureText = (text: string): number => measureLine(pdf, { text, style });
  // A word that is wider than the line breaks between its graphemes.
  const segments = paragraph
    .split(/(?<= )/)
    .flatMap((word) =>
      measureText(word) <= maxWidth
        ? word
        : Array.from(graphemeSegmenter.segment(word), ({ segment }) => segment)
    );

  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of segments) {
    const segmentWidth = measureText(segment);
    if (line !== '' && lineWidth + segmentWidth > maxWidth) {
      lines.push(line);
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += segmentWidth;
  }
  return [...lines, line];
}

/** pdfkit measures a text in one font only, so text of mixed scripts is wrapped here. */
export function wrapText(pdf: Pdf, text: string, style: TextStyle, maxWidth: number): TextLine[] {
  return text
    .replace(EMOJI_PATTERN, '')
    .split('\n')
    .flatMap((paragraph) => wrapParagraph(pdf, paragraph, style, maxWidth))
    .map((line) => ({ text: line, style }));
}

export function getLinesHeight(lines: TextLine[]): number {
  return lines.reduce((height, line) => height + line.style.lineHeight, 0);
}

/** Draws `lines` downwards from the top left corner (`x`, `y`). */
export function drawLines(pdf: Pdf, lines: TextLine[], x: number, y: number): void {
  let lineTop = y;
  for (const { text, style } of lines) {
    const baselineY = lineTop + style.lineHeight * BASELINE_RATIO;
    let runX = x;
    for (const run of splitFontRuns(text, style.weight)) {
      const runWidth = measureRun(pdf, run, style);
      // Without `features`, pdfkit shapes each word alone and places the words from left to right.
      const features = run.isRightToLeft ? [] : undefined;
      pdf
        .fillColor(style.color)
        .text(run.text, runX, baselineY, { lineBreak: false, baseline: 'alphabetic', features });
      runX += runWidth;
    }
    lineTop += style.lineHeight;
  }
  pdf.y = lineTop;
}
