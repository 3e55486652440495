import { expect, it } from 'vitest';
import { getFirstName } from '../../src/domain/users.js';

it.each([
  ['Meera Iyer', 'Meera'],
  ['Meera', 'Meera'],
  ['K. S. Meera', 'Meera'],
  ['K.S Meera', 'Meera'],
  ['R Suresh', 'Suresh'],
  ['अनन्या राव', 'अनन्या'],
  ['K. S.', 'K. S.'],
])('gives %s the first name %s', (fullName, expected) => {
  expect(getFirstName(fullName)).toBe(expected);
});
