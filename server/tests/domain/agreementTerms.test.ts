import { expect, it } from 'vitest';
import { formatFullAddress } from '../../src/domain/addresses.js';
import {
  buildClauses,
  formatTermsText,
  isRegistrationCompulsory,
  type LeaseTerms,
} from '../../src/domain/agreementTerms.js';

function buildTermsText(fields: Partial<LeaseTerms> = {}) {
  return formatTermsText(
    buildClauses({
      tenantName: 'Ananya Rao',
      ownerName: 'Meera Iyer',
      premises: '302, Kaveri Residency, Bengaluru',
      state: 'Karnataka',
      moveIn: '2027-02-01',
      leaseMonths: 11,
      rentPaise: 20_000_00,
      depositPaise: 60_000_00,
      tokenPaise: 5_000_00,
      maintenancePaise: 1_500_00,
      houseRules: ['No smoking'],
      ...fields,
    })
  );
}

it.each([
  'between Meera Iyer (the Owner) and Ananya Rao (the Tenant)',
  '302, Kaveri Residency, Bengaluru, Karnataka.',
  '11 months, from 1 February 2027 to 31 December 2027.',
  '₹20,000 is due on the 1st of each month',
  '₹60,000, including the ₹5,000 token.',
  'within 30 days after the Tenant moves out',
  '₹1,500 a month directly to the Owner or the society',
  'electricity, water, gas and internet',
  'structural and major repairs',
  'used only as a residence',
  'does not sublet',
  "on 24 hours' notice",
  "one month's notice",
  '• No smoking',
  'Stamp duty is paid to the state separately.',
])('states %j', (expected) => {
  expect(buildTermsText()).toContain(expected);
});

it('never calls the agreement stamped, registered or digitally signed', () => {
  expect(buildTermsText({ leaseMonths: 23 })).not.toMatch(/stamped|registered|digitally/i);
});

it('explains the due day in months that are too short for it', () => {
  expect(buildTermsText({ moveIn: '2027-01-29' })).toContain(
    'or on the last day of a shorter month'
  );
});

it('says where the part of the token above the deposit goes', () => {
  expect(buildTermsText({ depositPaise: 2_000_00 })).toContain(
    'The other ₹3,000 of the token counts towards the first rent.'
  );
});

it.each([
  [11, 'Karnataka', false],
  [23, 'Karnataka', true],
  [6, 'Maharashtra', true],
  [6, 'Tamil Nadu', true],
])('decides compulsory registration for %i months in %s as %s', (leaseMonths, state, expected) => {
  expect(isRegistrationCompulsory(leaseMonths, state)).toBe(expected);
});

it.each([
  ['302, 24th Main', '302, 24th Main, HSR Layout, Bengaluru'],
  ['302,\n24th Main,', '302, 24th Main, HSR Layout, Bengaluru'],
  ['302, hsr layout', '302, hsr layout, Bengaluru'],
  ['302, HSR Layout, Bengaluru - 560102', '302, HSR Layout, Bengaluru - 560102'],
])('completes the address %j without repeating a name', (address, expected) => {
  expect(formatFullAddress(address, 'HSR Layout', 'Bengaluru')).toBe(expected);
});

it('appends no locality to an address that already reaches the city', () => {
  expect(
    formatFullAddress('302, HSR Layout, Bengaluru 560102', 'HSR Layout, Sector 2', 'Bengaluru')
  ).toBe('302, HSR Layout, Bengaluru 560102');
});

it('names Delhi once in the premises', () => {
  const text = buildTermsText({ premises: '12, Saket, Delhi', state: 'Delhi' });

  expect(text).toContain('12, Saket, Delhi.');
});
