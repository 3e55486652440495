import { expect, it } from 'vitest';
import { containsPhoneNumber } from '../../src/domain/phoneDetection.js';

it.each([
  'Call 9876543210',
  'call9876543210now',
  'WhatsApp +91 98765 43210',
  '+919876543210',
  '09876543210',
  '98400 12345',
  '(987) 654-3210',
  '98.76.54.32.10',
  '98.12.34.12.10',
  '9 8 7 6 5 4 3 2 1 0',
  '98765\n43210',
  'nine eight seven six five 43210',
  '९८७६५ ४३२१०',
  '９８７６５４３２１０',
  '080-2555 0123',
  'Bengaluru 560102 98765 43210',
  'Rent ₹25000 9876543210',
])('detects the phone number in %j', (text) => {
  expect(containsPhoneNumber(text)).toBe(true);
});

it.each([
  'Rent 65000 - 70000',
  'Rent/deposit 8500/100000',
  '₹75,000, ₹2,25,000 deposit',
  'Rs. 67550 - 72550',
  'Chennai 600028 1200 carpet area',
  'Kolkata 700091. 1150 sq ft',
  'PIN 682 024',
  'Available 8-1-2027 - 9-12-2027',
  'Water 7.30-10.30 6.00-8.00',
  '2 BHK, 1100 sq ft, 3rd floor, built in 2019',
  'One bed for someone, two baths',
])('finds no phone number in %j', (text) => {
  expect(containsPhoneNumber(text)).toBe(false);
});
