import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { drawBlock, drawFlowingText, drawRule, type PdfBlock } from './pdfBlocks.js';
import { drawLines, measureLine, wrapText, type Pdf } from './pdfText.js';
import { COLORS, CONTENT_WIDTH, PAGE, TEXT_STYLES } from './pdfTheme.js';

const BANNER_HEIGHT = 72;
const TITLE_GAP = 16;
const PAGE_NUMBER_WIDTH = 70;

/** The path of assets/brand/logo-mark.svg, in a box of `LOGO_VIEW_BOX` units. */
const LOGO_PATH =
  'M43.6 5.6a7 7 0 0 1 8.8 0l21 17a7 7 0 0 1 2.6 5.4V47a9 9 0 0 1-9 9H54.5v9H65a3.8 3.8 0 0 1 0 7.6H54.5v4.4H68a3.8 3.8 0 0 1 0 7.6H54.5V86a6.5 6.5 0 0 1-13 0V56H29a9 9 0 0 1-9-9V28a7 7 0 0 1 2.6-5.4zM48 21c-2.5 3.6-9.5 5-9.5 12v9a2 2 0 0 0 2 2h15a2 2 0 0 0 2-2v-9c0-7-7-8.4-9.5-12z';
const LOGO_VIEW_BOX = 96;
const LOGO_SIZE = 32;

export interface PdfContent {
  title: string;
  subtitle: string;
  /** Printed on every page, beside the page number. */
  footer: string;
  createdAt: Date;
  blocks: PdfBlock[];
}

function drawBanner(pdf: Pdf): void {
  const gradient = pdf
    .linearGradient(0, 0, PAGE.width, 0)
    .stop(0, COLORS.brandStart)
    .stop(1, COLORS.brandEnd);
  pdf.rect(0, 0, PAGE.width, BANNER_HEIGHT).fill(gradient);
  pdf
    .save()
    .translate(PAGE.margin, (BANNER_HEIGHT - LOGO_SIZE) / 2)
    .scale(LOGO_SIZE / LOGO_VIEW_BOX)
    .path(LOGO_PATH)
    .fill(COLORS.onBrand, 'even-odd')
    .restore();
  const style = TEXT_STYLES.brand;
  drawLines(
    pdf,
    [{ text: 'Chaabi', style }],
    PAGE.margin + LOGO_SIZE,
    (BANNER_HEIGHT - style.lineHeight) / 2
  );
}

function drawFooters(pdf: Pdf, footer: string): void {
  const pageCount = pdf.bufferedPageRange().count;
  const top = PAGE.height - PAGE.margin + 6;
  const footerLines = wrapText(pdf, footer, TEXT_STYLES.note, CONTENT_WIDTH - PAGE_NUMBER_WIDTH);

  for (let index = 0; index < pageCount; index++) {
    pdf.switchToPage(index);
    const pageNumber = { text: `Page ${index + 1} of ${pageCount}`, style: TEXT_STYLES.note };
    drawRule(pdf, PAGE.height - PAGE.margin);
    drawLines(pdf, footerLines, PAGE.margin, top);
    drawLines(pdf, [pageNumber], PAGE.width - PAGE.margin - measureLine(pdf, pageNumber), top);
  }
}

/** Renders a branded A4 document. Every string is drawn as plain text. */
export function renderPdf({
  title,
  subtitle,
  footer,
  createdAt,
  blocks,
}: PdfContent): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    bufferPages: true,
    lang: 'en-IN',
    info: { Title: title, Author: 'Chaabi', CreationDate: createdAt },
  });

  drawBanner(pdf);
  pdf.y = BANNER_HEIGHT + TITLE_GAP;
  drawFlowingText(pdf, title, TEXT_STYLES.title);
  drawFlowingText(pdf, subtitle, TEXT_STYLES.label);
  pdf.y += TITLE_GAP;
  for (const block of blocks) drawBlock(pdf, block);
  drawFooters(pdf, footer);

  pdf.end();
  return buffer(pdf);
}
