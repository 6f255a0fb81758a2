import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, it } from 'vitest';
import { findMedicalClaim } from '../../src/ingredients';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const FOLDERS = ['core/src', 'core/data', 'backend/src', 'backend/data', 'frontend/src'];

describe('medical claims', () => {
  it.each([
    'This product will cause acne.',
    'It won’t clog your pores!',
    "Won't\n      break you out",
    'It will not cause breakouts',
    'It will definitely trigger acne',
    'Never clogs pores',
    'Coconut oil causes acne',
    'Acne-safe',
    'Safe for oily skin',
  ])('are found in "%s"', (text) => {
    expect(findMedicalClaim(text)).toBeDefined();
  });

  it.each([
    'Some ingredients may clog pores.',
    'A Pore Score does not predict breakouts.',
    'Your subscription will renew.',
  ])('are not found in "%s"', (text) => {
    expect(findMedicalClaim(text)).toBeUndefined();
  });

  it.each(FOLDERS)('are made nowhere in %s', (folder) => {
    const files = readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' }).filter(
      (file) => /\.(tsx?|json|csv)$/.test(file),
    );
    const claims = files.flatMap((file) => {
      const claim = findMedicalClaim(readFileSync(join(ROOT, folder, file), 'utf8'));
      return claim ? [`${file}: ${claim}`] : [];
    });
    expect(files).not.toEqual([]);
    expect(claims).toEqual([]);
  });
});
