import { expect, test } from 'vitest';
import { normaliseEmail, normalisePhone } from '../src/contacts';

test.each([
  ['07700 900123', 'gb'],
  ['+44 (0)7700-900123', 'US'],
  ['0044 7700 900123', 'FR'],
  ['\u202a+44 7700 900123\u202c', undefined],
  ['+447700900123', '419'],
])('%j in %s is one number', (text, region) => {
  expect(normalisePhone(text, region)).toBe('+447700900123');
});

test.each([
  ['999', 'GB'],
  ['ask Mum', 'GB'],
  ['07700 900123', null],
])('%j in %s is no number', (text, region) => expect(normalisePhone(text, region)).toBeNull());

test('an email is folded as at sign-up', () => {
  expect([normaliseEmail(' Name@Example.COM '), normaliseEmail('name')]).toEqual([
    'name@example.com',
    null,
  ]);
});
