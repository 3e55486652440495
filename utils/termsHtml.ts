import { LIGHT_THEME } from '../constants/theme';
import type { Clause } from '../types/api';

const { colors } = LIGHT_THEME;

const STYLES = `
  @page { size: A4; margin: 48pt; }
  body { font: 11pt/1.5 -apple-system, Roboto, sans-serif; color: ${colors.textPrimary}; }
  h1 { font-size: 22pt; margin: 0; }
  h2 { font-size: 12pt; margin: 12pt 0 0; break-after: avoid; }
  p { margin: 0; white-space: pre-line; overflow-wrap: anywhere; }
  aside { margin: 12pt 0; padding: 8pt 12pt; border: 1pt solid; border-radius: 6pt; color: ${colors.warning}; }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderClause({ title, text }: Clause, index: number): string {
  return `<h2>${index + 1}. ${escapeHtml(title)}</h2><p>${escapeHtml(text)}</p>`;
}

/** The terms as a printable page. Only the server's PDF carries signatures. */
export function buildTermsHtml(homeTitle: string, clauses: Clause[]): string {
  return `<!DOCTYPE html>
<html lang="en-IN">
<head><meta charset="utf-8"><title>Rental agreement preview</title><style>${STYLES}</style></head>
<body>
<h1>Rental agreement</h1>
<p>${escapeHtml(homeTitle)}</p>
<aside>Preview from Chaabi. This copy has no signatures.</aside>
${clauses.map(renderClause).join('\n')}
</body>
</html>`;
}
