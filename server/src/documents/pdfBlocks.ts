import { drawLines, getLinesHeight, wrapText, type Pdf, type TextLine } from './pdfText.js';
import { COLORS, CONTENT_WIDTH, PAGE, TEXT_STYLES, type TextStyle } from './pdfTheme.js';

const BLOCK_GAP = 9;
const TABLE_GAP = 18;
const PANEL_PADDING = 12;
const PANEL_RADIUS = 8;
const ROW_PADDING = 6;
const ROW_LABEL_WIDTH = 150;

export interface PdfRow {
  label: string;
  value: string;
}

export interface PdfFigure extends PdfRow {
  /** Small text below the value. */
  caption?: string;
}

export type PdfBlock =
  | { type: 'heading' | 'paragraph' | 'note'; text: string }
  | { type: 'rows'; rows: PdfRow[] }
  | { type: 'table'; title: string; rows: PdfRow[] }
  | { type: 'figures'; figures: PdfFigure[] };

/** Starts a new page unless `height` fits on the current one. */
function reserveHeight(pdf: Pdf, height: number): void {
  if (pdf.y + height <= PAGE.height - PAGE.footerHeight) return;
  pdf.addPage();
  pdf.y = PAGE.margin;
}

export function drawFlowingText(pdf: Pdf, text: string, style: TextStyle): void {
  for (const line of wrapText(pdf, text, style, CONTENT_WIDTH)) {
    reserveHeight(pdf, style.lineHeight);
    drawLines(pdf, [line], PAGE.margin, pdf.y);
  }
}

export function drawRule(pdf: Pdf, y: number): void {
  pdf
    .moveTo(PAGE.margin, y)
    .lineTo(PAGE.width - PAGE.margin, y)
    .lineWidth(0.75)
    .stroke(COLORS.border);
}

interface RowLayout {
  labelLines: TextLine[];
  valueLines: TextLine[];
  height: number;
}

function layOutRow(pdf: Pdf, { label, value }: PdfRow): RowLayout {
  const labelLines = wrapText(pdf, label, TEXT_STYLES.label, ROW_LABEL_WIDTH - ROW_PADDING);
  const valueLines = wrapText(pdf, value, TEXT_STYLES.value, CONTENT_WIDTH - ROW_LABEL_WIDTH);
  const height = Math.max(getLinesHeight(labelLines), getLinesHeight(valueLines)) + 2 * ROW_PADDING;
  return { labelLines, valueLines, height };
}

function drawRow(pdf: Pdf, { labelLines, valueLines, height }: RowLayout): void {
  reserveHeight(pdf, height);

  const top = pdf.y;
  drawLines(pdf, labelLines, PAGE.margin, top + ROW_PADDING);
  drawLines(pdf, valueLines, PAGE.margin + ROW_LABEL_WIDTH, top + ROW_PADDING);
  drawRule(pdf, top + height);
  pdf.y = top + height;
}

/** Keeps the title and all rows on one page. */
function drawTable(pdf: Pdf, title: string, rows: PdfRow[]): void {
  const layouts = rows.map((row) => layOutRow(pdf, row));
  const rowsHeight = layouts.reduce((total, { height }) => total + height, 0);
  pdf.y += TABLE_GAP;
  reserveHeight(pdf, TEXT_STYLES.figure.lineHeight + rowsHeight);

  drawFlowingText(pdf, title, TEXT_STYLES.figure);
  for (const layout of layouts) drawRow(pdf, layout);
}

function wrapFigure(pdf: Pdf, { label, value, caption }: PdfFigure, maxWidth: number): TextLine[] {
  return [
    ...wrapText(pdf, label, TEXT_STYLES.note, maxWidth),
    ...wrapText(pdf, value, TEXT_STYLES.figure, maxWidth),
    ...(caption ? wrapText(pdf, caption, TEXT_STYLES.label, maxWidth) : []),
  ];
}

function drawFigures(pdf: Pdf, figures: PdfFigure[]): void {
  const width = (CONTENT_WIDTH - BLOCK_GAP * (figures.length - 1)) / figures.length;
  const panels = figures.map((figure) => wrapFigure(pdf, figure, width - 2 * PANEL_PADDING));
  const height = Math.max(...panels.map(getLinesHeight)) + 2 * PANEL_PADDING;
  reserveHeight(pdf, height);

  const top = pdf.y;
  panels.forEach((lines, index) => {
    const left = PAGE.margin + index * (width + BLOCK_GAP);
    pdf.roundedRect(left, top, width, height, PANEL_RADIUS).fill(COLORS.panel);
    drawLines(pdf, lines, left + PANEL_PADDING, top + PANEL_PADDING);
  });
  pdf.y = top + height + ROW_PADDING;
}

export function drawBlock(pdf: Pdf, block: PdfBlock): void {
  switch (block.type) {
    case 'heading':
      // A heading stays on the same page as the first lines below it, and has no gap after it.
      reserveHeight(pdf, TEXT_STYLES.heading.lineHeight + 2 * TEXT_STYLES.body.lineHeight);
      drawFlowingText(pdf, block.text, TEXT_STYLES.heading);
      return;
    case 'paragraph':
      drawFlowingText(pdf, block.text, TEXT_STYLES.body);
      break;
    case 'note':
      drawFlowingText(pdf, block.text, TEXT_STYLES.note);
      break;
    case 'rows':
      for (const row of block.rows) drawRow(pdf, layOutRow(pdf, row));
      break;
    case 'table':
      drawTable(pdf, block.title, block.rows);
      break;
    case 'figures':
      drawFigures(pdf, block.figures);
      break;
  }
  pdf.y += BLOCK_GAP;
}
