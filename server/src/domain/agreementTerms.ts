import { computeBreakdown } from './breakdown.js';
import { formatDate } from './dates.js';
import { formatRupees } from './money.js';
import { getLeaseEndDate, type Lease } from './rentSchedule.js';

const LONG_DATE_PATTERN = 'd MMMM yyyy';
const SHORTEST_MONTH_DAYS = 28;
const MAX_UNREGISTERED_LEASE_MONTHS = 11;
const COMPULSORY_REGISTRATION_STATES = ['Maharashtra', 'Tamil Nadu'];

export interface Clause {
  title: string;
  text: string;
}

export interface LeaseTerms extends Lease {
  tenantName: string;
  ownerName: string;
  premises: string;
  state: string;
  maintenancePaise: number;
  houseRules: string[];
}

export function isRegistrationCompulsory(leaseMonths: number, state: string): boolean {
  return (
    leaseMonths > MAX_UNREGISTERED_LEASE_MONTHS || COMPULSORY_REGISTRATION_STATES.includes(state)
  );
}

export function buildLegalNotice(leaseMonths: number, state: string): string {
  const rule = `Stamp duty is paid to the state separately. Registration is compulsory for a 23-month lease, and for any term in ${COMPULSORY_REGISTRATION_STATES.join(' and ')}`;
  return isRegistrationCompulsory(leaseMonths, state)
    ? `${rule}, so this lease needs it.`
    : `${rule}.`;
}

/** Delhi is both a city and a state. */
function describePremises({ premises, state }: LeaseTerms): string {
  return premises.endsWith(state) ? `${premises}.` : `${premises}, ${state}.`;
}

function describeTerm({ moveIn, leaseMonths }: Lease): string {
  const endDate = getLeaseEndDate(moveIn, leaseMonths);
  return `${leaseMonths} months, from ${formatDate(moveIn, LONG_DATE_PATTERN)} to ${formatDate(endDate, LONG_DATE_PATTERN)}.`;
}

function describeRent({ rentPaise, moveIn }: Lease): string {
  const isClamped = Number(formatDate(moveIn, 'd')) > SHORTEST_MONTH_DAYS;
  const shortMonthRule = isClamped ? ', or on the last day of a shorter month,' : '';
  return `${formatRupees(rentPaise)} is due on the ${formatDate(moveIn, 'do')} of each month${shortMonthRule} and is paid in the Chaabi app.`;
}

function describeDeposit(lease: Lease): string {
  const { depositPaise, tokenPaise, rentPaise, firstRentDuePaise } = computeBreakdown(lease);
  const token = `${formatRupees(tokenPaise)} token`;
  if (depositPaise === 0) return `There is no deposit. The ${token} counts towards the first rent.`;
  if (tokenPaise <= depositPaise) return `${formatRupees(depositPaise)}, including the ${token}.`;
  return `${formatRupees(depositPaise)}, covered by the ${token}. The other ${formatRupees(rentPaise - firstRentDuePaise)} of the token counts towards the first rent.`;
}

function describeMaintenance(maintenancePaise: number): string {
  if (maintenancePaise === 0) return 'There is no separate maintenance charge.';
  return `The Tenant pays ${formatRupees(maintenancePaise)} a month directly to the Owner or the society. It is not part of the rent and is not collected by Chaabi.`;
}

function describeHouseRules(houseRules: string[]): string {
  if (houseRules.length === 0) return 'The Owner has set no house rules.';
  return ['The Tenant follows these rules:', ...houseRules.map((rule) => `• ${rule}`)].join('\n');
}

/** The clauses that the app shows before the reader opens the full terms. */
export const KEY_CLAUSE_TITLES = ['Premises', 'Term', 'Rent', 'Deposit'];

export function buildClauses(terms: LeaseTerms): Clause[] {
  const textsByTitle = {
    Parties: `This rental agreement is between ${terms.ownerName} (the Owner) and ${terms.tenantName} (the Tenant). Chaabi is not a party to it and charges no brokerage.`,
    Premises: describePremises(terms),
    Term: describeTerm(terms),
    Rent: describeRent(terms),
    Deposit: describeDeposit(terms),
    'Return of the deposit':
      'The Owner returns any deposit, without interest, within 30 days after the Tenant moves out, less unpaid rent, unpaid bills and the cost of damage beyond normal wear and tear.',
    Maintenance: describeMaintenance(terms.maintenancePaise),
    Utilities:
      'The Tenant pays for the electricity, water, gas and internet used during the term, unless the house rules say that they are included. The Owner pays the property tax.',
    Repairs:
      'The Owner carries out structural and major repairs. The Tenant keeps the premises in good condition, and pays for minor repairs and for damage that the Tenant causes.',
    'Permitted use': 'The premises are used only as a residence, and for nothing unlawful.',
    'No subletting':
      'The Tenant does not sublet the premises or any part of them, or transfer this agreement.',
    Entry:
      "The Owner may enter at a reasonable hour, to inspect or repair the premises, on 24 hours' notice.",
    'Ending the lease':
      "Either party may end this agreement by giving one month's notice in writing.",
    'House rules': describeHouseRules(terms.houseRules),
    'Stamp duty and registration': buildLegalNotice(terms.leaseMonths, terms.state),
  };
  return Object.entries(textsByTitle).map(([title, text]) => ({ title, text }));
}

export function formatTermsText(clauses: Clause[]): string {
  return clauses.map(({ title, text }, index) => `${index + 1}. ${title}\n${text}`).join('\n\n');
}

/** Returns the full address that `buildClauses` wrote into the Premises clause. */
export function getPremisesAddress(clauses: Clause[]): string {
  const clause = clauses.find(({ title }) => title === 'Premises');
  if (!clause) throw new Error('clauses has no Premises clause');
  return clause.text.replace(/\.$/, '');
}
