import { basename } from 'node:path';
import { afterEach, expect, it, vi } from 'vitest';
import { buildAgreementBlocks } from '../../src/documents/agreementDocument.js';
import { splitFontRuns } from '../../src/documents/fonts.js';
import { hashTermsText } from '../../src/domain/agreements.js';
import { getAgreement } from '../../src/repositories/agreements.js';
import { guest } from '../support/apiClient.js';
import { createSignedBooking, createTenantSignedBooking } from '../support/factories/bookings.js';
import { createAdmin, createUser } from '../support/factories/users.js';
import { runQueuedJobs, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();
afterEach(() => vi.restoreAllMocks());

function readStoredPdf(agreementId: string | null) {
  return testServer.context.fileStorage.readFile(`agreements/${agreementId}.pdf`);
}

function failNextFileWrite() {
  vi.spyOn(testServer.context.fileStorage, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
}

it('serves the PDF as an attachment, also before the job has run', async () => {
  const { booking, tenant } = await createSignedBooking();

  const response = await tenant.api.get(`/agreements/${booking.agreementId}/pdf`);

  expect(response.headers['content-disposition']).toMatch(/^attachment; filename=.*\.pdf/);
  expect(response.body.toString('latin1', 0, 5)).toBe('%PDF-');
});

it('has no PDF until both parties have signed', async () => {
  const { booking, tenant } = await createTenantSignedBooking();

  const response = await tenant.api.get(`/agreements/${booking.agreementId}/pdf`);

  expect(response.body.code).toBe('agreement_not_signed');
});

it.each([
  ['a guest', 401, async () => guest],
  ['another user', 404, createUser],
  ['an admin', 200, createAdmin],
])('answers %s with %i', async (_description, expectedStatus, createCaller) => {
  const { booking } = await createSignedBooking();
  const caller = await createCaller();

  const response = await caller.api.get(`/agreements/${booking.agreementId}/pdf`);

  expect(response.status).toBe(expectedStatus);
});

it('keeps both signatures when the job fails', async () => {
  const { booking, tenant } = await createSignedBooking();
  failNextFileWrite();

  await runQueuedJobs();

  const { body } = await tenant.api.get(`/agreements/${booking.agreementId}`);
  expect(await readStoredPdf(booking.agreementId)).toBeUndefined();
  expect(body.status).toBe('fully_signed');
});

it('stores the PDF when a failed job is retried', async () => {
  const { booking } = await createSignedBooking();
  failNextFileWrite();
  await runQueuedJobs();

  await runQueuedJobs();

  expect(await readStoredPdf(booking.agreementId)).toBeDefined();
});

it('prints each acceptance and the hash of the text', async () => {
  const { booking } = await createSignedBooking();
  const agreement = await getAgreement(testServer.context.db, String(booking.agreementId));
  const caption = 'Accepted electronically\n8 January 2027, 10:00 AM IST';

  const blocks = buildAgreementBlocks(agreement, booking);

  expect(blocks.slice(-2)).toMatchObject([
    {
      figures: [
        { value: 'Ananya Rao', caption },
        { value: 'Meera Iyer', caption },
      ],
    },
    { text: expect.stringContaining(hashTermsText(agreement.termsText)) },
  ]);
});

it('embeds a font for each Indian script in the text', async () => {
  const namesByFont = {
    Arabic: 'عمران',
    Bengali: 'শ্রীকান্ত',
    Devanagari: 'त्रिपाठी',
    Gujarati: 'કૃષ્ણ',
    Gurmukhi: 'ਗੁਰਪ੍ਰੀਤ',
    Kannada: 'ಲಕ್ಷ್ಮೀ',
    Malayalam: 'ശ്രീകൃഷ്ണൻ',
    MeeteiMayek: 'ꯃꯤꯇꯩ',
    OlChiki: 'ᱥᱟᱱᱛᱟᱲᱤ',
    Oriya: 'ମହାପାତ୍ର',
    Tamil: 'மீனாட்சி',
    Telugu: 'శ్రీనివాస్',
  };
  const { booking, tenant } = await createSignedBooking({
    propertyFields: { houseRules: Object.values(namesByFont) },
  });

  const response = await tenant.api.get(`/agreements/${booking.agreementId}/pdf`);

  const embeddedFonts = response.body.toString('latin1').match(/(?<=NotoSans)\w+(?=-Regular)/g);
  expect(new Set(embeddedFonts)).toEqual(new Set(Object.keys(namesByFont)));
});

it('splits mixed text into one run per script', () => {
  const runs = splitFontRuns('₹500 अनन्या राव, மீரா', 'regular');

  expect(runs.map(({ text, fontPath }) => [text, basename(fontPath)])).toEqual([
    ['₹500 ', 'NotoSans_400Regular.ttf'],
    ['अनन्या राव', 'NotoSansDevanagari_400Regular.ttf'],
    [', ', 'NotoSans_400Regular.ttf'],
    ['மீரா', 'NotoSansTamil_400Regular.ttf'],
  ]);
});
