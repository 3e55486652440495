import { parseAmount } from '../../utils/amounts';

describe('parseAmount', () => {
  it.each([
    ['25000', 25_000_00],
    ['25,000', 25_000_00],
    ['25 000', 25_000_00],
    [' ₹ 25,000 ', 25_000_00],
    ['Rs. 25000/-', 25_000_00],
    ['INR 25000 only', 25_000_00],
    ['25000 rupees per month', 25_000_00],
    ['25000.00', 25_000_00],
    ['२५०००', 25_000_00],
    ['\u200E25000', 25_000_00],
    ['25k', 25_000_00],
    ['25 K/month', 25_000_00],
    ['1.5 lakh', 1_50_000_00],
    ['1.1L', 1_10_000_00],
    ['.5 lacs', 50_000_00],
    ['1,50,000', 1_50_000_00],
    ['150,000', 1_50_000_00],
    ['0.07 cr', 7_00_000_00],
    ['19.99', 19_99],
    ['0', 0],
  ])('reads %j as %i paise', (text, expectedPaise) => {
    expect(parseAmount(text)).toEqual({ isValid: true, paise: expectedPaise });
  });

  it.each([
    ['', 'Enter an amount.'],
    ['₹', 'Enter an amount.'],
    ['-500', 'An amount cannot be negative.'],
    ['20-25k', 'Enter one amount, not a range.'],
    ['20k to ₹25k', 'Enter one amount, not a range.'],
    ['twenty', 'Enter a number, such as 25,000 or 25k.'],
    ['1.2.3', 'Enter a number, such as 25,000 or 25k.'],
    ['1e5', 'Enter a number, such as 25,000 or 25k.'],
    ['2m', 'Use k, lakh or crore after the number.'],
    ['25,00', 'Check the commas and spaces. Write 25,000 or 1,50,000.'],
    ['1,5 lakh', 'Check the commas and spaces. Write 25,000 or 1,50,000.'],
    ['25.000', 'There are too many digits after the point. For thousands, use a comma.'],
    ['99999999999999', 'This amount is too large.'],
  ])('rejects %j and names the cause', (text, expectedMessage) => {
    expect(parseAmount(text)).toEqual({ isValid: false, message: expectedMessage });
  });
});
