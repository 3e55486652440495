import type { AgreementRow } from '../db/tables/agreements.js';
import type { BookingRow } from '../db/tables/bookings.js';
import { hashTermsText } from '../domain/agreements.js';
import { formatInstant } from '../domain/dates.js';
import { formatRupees } from '../domain/money.js';
import type { PdfBlock, PdfFigure } from './pdfBlocks.js';
import { renderPdf } from './pdfDocument.js';

type LeaseFacts = Pick<BookingRow, 'title' | 'rentPaise' | 'depositPaise' | 'leaseMonths'>;

function toSignatureFigure(
  label: string,
  signName: string | null,
  signedAt: Date | null
): PdfFigure {
  if (signName === null || signedAt === null) {
    throw new Error(`An agreement PDF needs both signatures, but "${label}" is null`);
  }
  const time = formatInstant(signedAt, 'd MMMM yyyy, h:mm a');
  return { label, value: signName, caption: `Accepted electronically\n${time} IST` };
}

export function buildAgreementBlocks(agreement: AgreementRow, lease: LeaseFacts): PdfBlock[] {
  return [
    {
      type: 'figures',
      figures: [
        { label: 'Monthly rent', value: formatRupees(lease.rentPaise) },
        { label: 'Security deposit', value: formatRupees(lease.depositPaise) },
        { label: 'Lease', value: `${lease.leaseMonths} months` },
      ],
    },
    ...agreement.clauses.flatMap(({ title, text }, index): PdfBlock[] => [
      { type: 'heading', text: `${index + 1}. ${title}` },
      { type: 'paragraph', text },
    ]),
    {
      type: 'figures',
      figures: [
        toSignatureFigure('Tenant', agreement.tenantSignName, agreement.tenantSignedAt),
        toSignatureFigure('Owner', agreement.ownerSignName, agreement.ownerSignedAt),
      ],
    },
    {
      type: 'note',
      text: `Each party accepted these terms in the Chaabi app by typing their name.\nSHA-256 of the terms: ${hashTermsText(agreement.termsText)}`,
    },
  ];
}

export function renderAgreementPdf(agreement: AgreementRow, lease: LeaseFacts): Promise<Buffer> {
  return renderPdf({
    title: 'Rental agreement',
    subtitle: lease.title,
    footer: `Agreement ${agreement.id}`,
    createdAt: agreement.ownerSignedAt ?? agreement.createdAt,
    blocks: buildAgreementBlocks(agreement, lease),
  });
}
