import { parseAmount as parseServerAmount } from '../../server/src/domain/amounts';
import { parseAmount } from '../../utils/amounts';

// The server's imports name the compiled file, which Jest cannot resolve.
jest.mock(
  '../../server/src/domain/digits.js',
  () => jest.requireActual('../../server/src/domain/digits'),
  { virtual: true }
);

const PREFIXES = ['', '₹', '₹\u00A0', 'Rs.', 'INR ', '-', '\u200E', '\u2060', '\u00AD', '20 to '];
const NUMBERS = [
  '',
  '0',
  '25000',
  '25,000',
  '25 000',
  '1,50,000',
  '25,00',
  '25.000',
  '1.5',
  '.5',
  '19.99',
  '1.2.3',
  '1e5',
  '20-25',
  'twenty',
  '२५',
  '೨೫',
  '２５',
  '5\uFE0F\u20E3',
  '99999999999999',
];
const UNITS = ['', 'k', ' thousand', 'L', ' lacs', ' lakh', ' cr', 'm'];
const SUFFIXES = ['', '/-', ' only', ' rupees per month', '/month', 'pm', '?'];

it.each(NUMBERS)('the app and the server read every spelling of %j alike', (numberText) => {
  const texts = PREFIXES.flatMap((prefix) =>
    UNITS.flatMap((unit) => SUFFIXES.map((suffix) => prefix + numberText + unit + suffix))
  );

  expect(texts.map((text) => [text, parseAmount(text)])).toEqual(
    texts.map((text) => [text, parseServerAmount(text)])
  );
});
