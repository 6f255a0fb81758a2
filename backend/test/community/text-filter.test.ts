import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { isObjectionable } from '../../src/domain/moderation/text-filter';
import { packageFile } from '../../src/platform/package-files';

test.each([
  'what a load of SHIT',
  'Shitty formula',
  'f*ck this',
  'fuuuuck',
  'you motherfucker',
  'bullshit claims',
  'stupid b1tch',
  'fuck_you',
  'faggot',
  'retarded',
])('refuses %j', (text) => expect(isObjectionable(text)).toBe(true));

test.each([
  'Shiitake, cumin and rape seed oil, with Fagus bud and a drying retardant',
  'Better Than Sex mascara and the Orgasm blush',
  'Helped my butt acne, and works as a nipple balm',
  'Dickinson’s witch hazel, bought in Scunthorpe',
  'Harshit, Shital, Fukuda, Fagan, Slutsky, Van Dyke and Dick from Niger',
  'It’s hit and miss, as hit products are',
])('passes %j', (text) => expect(isObjectionable(text)).toBe(false));

test('passes every name in the ingredient table', () => {
  const lines = readFileSync(packageFile('core/data/ingredients.csv'), 'utf8').split('\n');
  expect(lines.filter(isObjectionable)).toEqual([]);
});
