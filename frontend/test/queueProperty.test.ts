import { FREE_SCANS } from '@porescore/core/allowance';
import { listScans } from '@porescore/core/contract/scans';
import { SHELF_STATUSES, SLOTS } from '@porescore/core/shelf';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { CREAM, LIPSTICK, scanOf } from '../../backend/test/support/labels';
import { startTestServer, type TestServer } from '../../backend/test/support/server';
import { FAULTS, Phone, shelfOnServer } from './support/phone';

const SEED = Number(process.env.QUEUE_SEED ?? 6);
const RUNS = Number(process.env.QUEUE_RUNS ?? 16);
const NAMES = 5;

const product = fc.nat(NAMES - 1);
const slot = fc.constantFrom(...SLOTS);
const step = <Kind extends string, Fields>(
  weight: number,
  kind: Kind,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) => ({ weight, arbitrary: fc.record<Fields>(fields).map((values) => ({ ...values, kind })) });

const action = fc.oneof(
  step(5, 'scan', { product, isNamedLater: fc.boolean() }),
  step(3, 'save', { product, status: fc.constantFrom(...SHELF_STATUSES) }),
  step(7, 'addStep', { product, slot }),
  step(5, 'moveStep', { product, slot, position: fc.integer({ min: 1, max: NAMES }) }),
  step(1, 'removeStep', { product, slot }),
  step(2, 'delete', { product }),
  step(7, 'connect', {
    faults: fc.array(fc.option(fc.constantFrom(...FAULTS), { freq: 2 }), { maxLength: 6 }),
  }),
  step(2, 'restart', {}),
  step(1, 'deliverLate', {}),
);
type Action = typeof action extends fc.Arbitrary<infer Value> ? Value : never;

/** What the member meant, kept without the app's own rules. */
class Intent {
  statuses = new Map<string, string>();
  steps = { am: [] as string[], pm: [] as string[] };
  scanned: string[] = [];

  remove(slot: 'am' | 'pm', name: string) {
    this.steps[slot] = this.steps[slot].filter((other) => other !== name);
  }

  shelf() {
    const items = [...this.statuses].map(([name, status]) => `${name}: ${status}`).sort();
    return { items, ...this.steps };
  }
}

let server: TestServer;
let runCount = 0;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function play(actions: Action[]) {
  const run = (runCount += 1);
  const nameOf = (index: number) => `Cream ${run}.${index}`;
  const member = await server.signUp();
  // Records that the phone has not heard of, which its own will turn out to be.
  for (const index of [0, 1])
    await member.post('/products', scanOf(LIPSTICK, { name: nameOf(index) }));
  const phone = new Phone(server.url, member);
  phone.hasNetwork = false;
  await phone.launch();
  const intent = new Intent();
  /** The first id that each product had, as a screen left open would hold it. */
  const ids = new Map<string, string>();

  async function scan(name: string, isNamedLater: boolean) {
    const { product } = await phone.scan(isNamedLater ? null : name, CREAM);
    if (isNamedLater) await phone.commands.name(product.id, null, name);
    if (!ids.has(name)) ids.set(name, product.id);
    intent.scanned.push(name);
  }

  async function perform(action: Action) {
    if (action.kind === 'restart') return phone.launch();
    if (action.kind === 'deliverLate') return phone.deliverLate();
    if (action.kind === 'connect') {
      Object.assign(phone, { faults: [...action.faults], hasNetwork: true });
      await phone.sync({ refresh: action.faults.length % 2 === 0 });
      phone.hasNetwork = false;
      return;
    }
    const name = nameOf(action.product);
    if (action.kind === 'scan') return scan(name, action.isNamedLater);
    if (!ids.has(name)) await scan(name, false);
    const id = ids.get(name)!;
    switch (action.kind) {
      case 'save':
        intent.statuses.set(name, action.status);
        return phone.commands.shelve(phone.product(id), action.status);
      case 'addStep':
        if (intent.statuses.get(name) !== 'favourite') intent.statuses.set(name, 'in_use');
        if (!intent.steps[action.slot].includes(name)) intent.steps[action.slot].push(name);
        return phone.commands.addStep(action.slot, phone.product(id));
      case 'moveStep':
        if (!intent.steps[action.slot].includes(name)) return;
        intent.remove(action.slot, name);
        intent.steps[action.slot].splice(action.position - 1, 0, name);
        return phone.commands.moveStep(action.slot, id, action.position);
      case 'removeStep':
        intent.remove(action.slot, name);
        return phone.commands.removeStep(action.slot, id);
      case 'delete':
        intent.statuses.delete(name);
        for (const each of SLOTS) intent.remove(each, name);
        return phone.commands.unshelve(id);
    }
  }

  for (const action of actions) {
    await perform(action);
    expect(phone.shelf()).toEqual(intent.shelf());
  }

  Object.assign(phone, { faults: [], hasNetwork: true });
  await phone.sync();
  await phone.deliverLate();
  expect(phone.view).toMatchObject({ waitingCount: 0, refused: [], error: null });
  expect(phone.shelf()).toEqual(intent.shelf());
  expect(await shelfOnServer(phone.api)).toEqual(intent.shelf());

  const scans = (await phone.api(listScans, { query: {} })).items;
  expect(scans.map((scan) => scan.product.name).sort()).toEqual(
    intent.scanned.slice(0, FREE_SCANS).sort(),
  );

  phone.hasNetwork = false;
  await phone.launch();
  expect(phone.view.waitingCount).toBe(0);
  expect(phone.shelf()).toEqual(intent.shelf());
  phone.engine.stop();
}

test(
  'phone and server end up agreeing, with nothing lost or done twice',
  async () => {
    const actions = fc.array(action, { minLength: 20, maxLength: 60, size: 'max' });
    await fc.assert(fc.asyncProperty(actions, play), {
      seed: SEED,
      numRuns: RUNS,
      endOnFailure: true,
    });
  },
  RUNS * 10_000,
);
