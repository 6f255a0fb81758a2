import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inChunks } from '@/device/storageChunks';
import { memoryStorage } from './support/memoryStorage';

const text = fc.string({ unit: 'grapheme', maxLength: 30 });

test('a chunked value reads back whole, from short rows that are each valid UTF-8', async () => {
  const property = fc.asyncProperty(text, text, async (first, second) => {
    const disk = memoryStorage();
    const chunked = inChunks(disk, 5);
    await Promise.all([chunked.setItem('key', first), chunked.setItem('key', second)]);
    expect(await chunked.getItem('key')).toBe(second);
    const chunks = [...disk.rows].filter(([key]) => key.startsWith('chunk/')).map(([, row]) => row);
    expect(chunks.map((row) => Buffer.from(row).toString()).join('')).toBe(second);
    expect(chunks.filter((row) => row.length > 6)).toEqual([]);
    expect(await chunked.getAllKeys()).toEqual(['key']);
    await chunked.removeItem('key');
    expect(disk.rows.size).toBe(0);
  });
  await fc.assert(property, { seed: 1 });
});

test.each([0, 1, 2, 3])('a write that fails after %i rows leaves the old value', async (room) => {
  const disk = memoryStorage();
  const chunked = inChunks(disk, 4);
  await chunked.setItem('key', 'the old value');
  let written = 0;
  disk.isFull = () => written++ >= room;
  await expect(chunked.setItem('key', 'a new value')).rejects.toThrow();
  expect(await chunked.getItem('key')).toBe('the old value');
});
