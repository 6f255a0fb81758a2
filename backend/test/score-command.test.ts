import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text as collectText } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { COMMAND, scratchFolder } from './support/command';

const SCORE = [COMMAND, 'score'];
const LIST = 'Water, Isopropyl Myristate, Glycerin';

const score = (args: string[], input = '') =>
  spawnSync(process.execPath, [...SCORE, ...args], { input, encoding: 'utf8' });
const jsonLines = (output: string) =>
  output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

function fileOf(content: string | Buffer) {
  const path = join(scratchFolder(), 'label.txt');
  writeFileSync(path, content);
  return path;
}

test('prints the score, its arithmetic, each item and the disclaimer', () => {
  const { stdout, status } = score(
    ['-'],
    `${LIST}, Dirnethicone, Vor\u009bplex. May contain: Mica`,
  );
  expect(status).toBe(0);
  expect(stdout).toContain('Pore Score 70 of 100: Caution, 1 flag');
  expect(stdout).toContain('Isopropyl Myristate, 2nd: 5 × 6 = −30');
  expect(stdout).toContain('printed as “Dirnethicone”');
  expect(stdout).toMatch(/5 {2}Vor plex +not assessed/);
  expect(stdout).toMatch(/May contain \(not counted\)\n +Mica/);
  expect(stdout).toContain('not medical advice');
});

test('--json gives a line for each file, whether or not it can be read', () => {
  const files = [
    fileOf(`\ufeff${LIST}, Vorplex\r\n`),
    'missing.txt',
    fileOf(Buffer.from(LIST, 'utf16le')),
    fileOf('Apply to the face.'),
  ];
  const { stdout, stderr, status } = score(['--json', ...files]);
  const [scored, ...rest] = jsonLines(stdout);
  expect(scored).toMatchObject({ poreScore: 70, band: 'caution', mayContain: [] });
  expect(scored.ingredients.slice(1)).toMatchObject([
    {
      text: 'Isopropyl Myristate',
      inciName: 'Isopropyl Myristate',
      rating: 5,
      evidence: 'study',
      corrected: false,
    },
    { text: 'Glycerin' },
    { text: 'Vorplex', inciName: null, rating: null, evidence: null, corrected: false },
  ]);
  expect(rest).toMatchObject([
    { poreScore: null, error: 'No such file.' },
    { poreScore: null, error: expect.stringContaining('UTF-8') },
    { poreScore: null, band: null, ingredients: [], noScoreReason: 'not_a_list' },
  ]);
  expect(stderr).toContain('missing.txt: No such file.');
  expect(status).toBe(1);
});

test('--jsonl keeps ids and order, and names a bad line', () => {
  const lines = [
    JSON.stringify({ id: 7, ingredients: LIST }),
    '',
    '{broken',
    '{"id":"x"}',
    '{"id":"y","ingredients":""}',
  ];
  const { stdout, stderr, status } = score(['--jsonl', '-'], lines.join('\r\n'));
  expect(jsonLines(stdout)).toMatchObject([
    { id: 7, poreScore: 70 },
    { id: null, error: expect.stringContaining('Not JSON') },
    { id: 'x', error: expect.stringContaining('"ingredients"') },
    { id: 'y', noScoreReason: 'empty' },
  ]);
  expect(stderr).toMatch(/line 3: .*\n.*line 4: /);
  expect(status).toBe(1);
});

test('--jsonl answers before its input ends, and stops quietly when its output closes', async () => {
  const line = `${JSON.stringify({ id: 1, ingredients: LIST })}\n`;
  const child = spawn(process.execPath, [...SCORE, '--jsonl', '-']);
  const errors = collectText(child.stderr);
  child.stdin.write(line);
  expect(JSON.parse(String(await once(child.stdout, 'data')))).toMatchObject({ poreScore: 70 });
  await once(child.stdout.destroy(), 'close');
  child.stdin.write(line);
  expect(await once(child, 'close')).toEqual([0, null]);
  expect(await errors).toBe('');
});

test.each([[[]], [['a.txt', '--jsonl', 'b.jsonl']], [['-', '-']], [['--jsonl', 'missing.jsonl']]])(
  'refuses %j in one line',
  (args) => {
    expect(score(args)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(/^porescore: .+\n$/),
    });
  },
);
