import { expect, test } from 'vitest';
import { bundledTable } from '@porescore/core/bundled';
import { createLabelReader } from '@porescore/core/reading';
import { recogniseFixedText } from '@/device/recognition/fixedText';
import { createPhotoSession } from '@/screens/camera/photoSession';

const reader = createLabelReader(bundledTable);
const WHOLE = 'Ingredients: Aqua, Glycerin, Niacinamide, Dimethicone, Panthenol, Citric Acid.';

function start(typed = '') {
  const box = { text: typed };
  const discarded: string[] = [];
  const session = createPhotoSession({
    recognise: recogniseFixedText({
      top: 'Night cream\nIngredients: Aqua, Glycerin,\nNiacinamide, Dimethicone,',
      bottom: 'Niacinamide, Dimethicone,\nPanthenol, Citric Acid.\nMade in Wales',
      other: 'Ingredients: Talc, Mica, Silica.',
      front: 'Soft and smooth all day',
      night: { fault: 'dark' },
    }),
    loadReader: async () => reader,
    discardPhoto: (uri) => discarded.push(uri),
    draft: { read: () => box.text, write: (text) => (box.text = text) },
  });
  return { ...session, state: session.store.getState, box, discarded };
}

test('a second photo completes a list that was cut off', async () => {
  const { addPhoto, state, box } = start();
  await addPhoto('top', 'new');
  expect(state().missing).toEqual(['end']);
  await addPhoto('bottom', 'more');
  expect(box.text).toBe(WHOLE);
  expect(state()).toMatchObject({ missing: [], replaced: null, progress: null });
});

test('a new photo replaces the earlier ones, which are deleted', async () => {
  const { addPhoto, box, discarded } = start();
  await addPhoto('top', 'new');
  await addPhoto('other', 'new');
  expect(box.text).toBe('Ingredients: Talc, Mica, Silica.');
  expect(discarded).toEqual(['top']);
});

test.each([
  ['night', 'dark'],
  ['front', 'no list'],
])('the %s photo is reported as "%s" and changes nothing', async (uri, fault) => {
  const { addPhoto, state, box } = start();
  await addPhoto('top', 'new');
  const before = box.text;
  await addPhoto(uri, 'more');
  expect(state()).toMatchObject({ failure: { fault, purpose: 'more' }, photos: [{ uri: 'top' }] });
  expect(box.text).toBe(before);
});

test('text typed while a photo is read can be put back', async () => {
  const { addPhoto, putBack, box } = start();
  const reading = addPhoto('top', 'new');
  box.text = 'Water, Squalane';
  await reading;
  await addPhoto('bottom', 'more');
  putBack();
  expect(box.text).toBe('Water, Squalane');
});

test('a cancelled photo never reaches the box', async () => {
  const { addPhoto, cancel, state, box, discarded } = start('Water');
  const reading = addPhoto('top', 'new');
  cancel();
  await reading;
  expect(box.text).toBe('Water');
  expect(state()).toMatchObject({ photos: [], progress: null, failure: null });
  expect(discarded).toEqual(['top']);
});

test('the text that was left out can be recovered', async () => {
  const { addPhoto, readWholePack, box } = start();
  await addPhoto('top', 'new');
  expect(box.text).not.toContain('Night cream');
  expect(await readWholePack(new AbortController().signal)).toContain('Night cream');
});
