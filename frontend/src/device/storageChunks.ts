import { createTurns } from '@/lib/turns';
import type { TextStorage } from './storageFormat';

/** At three bytes a character this stays under the 2 MB that Android can read from one row. */
const CHUNK_LENGTH = 500_000;
const HEAD = 'head/';

interface Head {
  side: 'a' | 'b';
  count: number;
}

function split(text: string, length: number): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    // Half of a surrogate pair would not survive being stored as UTF-8.
    const cutsPair = (text.codePointAt(start + length - 1) ?? 0) > 0xffff;
    const end = start + length + (cutsPair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Spreads each value over rows. A new value is written beside the old one and the head row is
 * switched last, so a crash or a full disk leaves the old value whole.
 */
export function inChunks(rows: TextStorage, length = CHUNK_LENGTH): TextStorage {
  const inTurn = createTurns();
  const prefixOf = (key: string) => `chunk/${key}#`;
  const rowsOf = (key: string, { side, count }: Head) =>
    Array.from({ length: count }, (_, index) => `${prefixOf(key)}${side}${index}`);

  async function readHead(key: string): Promise<Head | null> {
    const text = await rows.getItem(HEAD + key);
    return text === null ? null : (JSON.parse(text) as Head);
  }

  async function sweep(key: string, kept: string[]) {
    for (const row of await rows.getAllKeys()) {
      if (row.startsWith(prefixOf(key)) && !kept.includes(row)) await rows.removeItem(row);
    }
  }

  return {
    getItem: (key) =>
      inTurn(async () => {
        const head = await readHead(key);
        if (!head) return null;
        const chunks = await Promise.all(rowsOf(key, head).map((row) => rows.getItem(row)));
        return chunks.join('');
      }),
    setItem: (key, text) =>
      inTurn(async () => {
        const chunks = split(text, length);
        const side = (await readHead(key))?.side === 'a' ? 'b' : 'a';
        const head: Head = { side, count: chunks.length };
        const names = rowsOf(key, head);
        for (const [index, name] of names.entries()) await rows.setItem(name, chunks[index]!);
        await rows.setItem(HEAD + key, JSON.stringify(head));
        await sweep(key, names);
      }),
    removeItem: (key) =>
      inTurn(async () => {
        await rows.removeItem(HEAD + key);
        await sweep(key, []);
      }),
    async getAllKeys() {
      const keys = await rows.getAllKeys();
      return keys.filter((key) => key.startsWith(HEAD)).map((key) => key.slice(HEAD.length));
    },
  };
}
