import { bundledTable } from '@porescore/core/bundled';
import type { Product } from '@porescore/core/contract/products';
import type { Route } from '@porescore/core/contract/route';
import { getRoutines, listShelf } from '@porescore/core/contract/shelf';
import { createLabelReader, type Choices } from '@porescore/core/reading';
import { randomUUID } from 'node:crypto';
import { ConnectionLost, Refusal } from '@/api/errors';
import { createCall, type Call, type CallOptions } from '@/api/http';
import { commandsOf } from '@/api/queue/commands';
import { SyncEngine } from '@/api/queue/engine';
import { currentId } from '@/api/queue/records';
import { inChunks } from '@/device/storageChunks';
import { jsonStorage } from '@/device/storageFormat';
import { createTurns } from '@/lib/turns';
import { PASSWORD, type TestMember } from '../../../backend/test/support/client';
import { CREAM } from '../../../backend/test/support/labels';
import { memoryStorage } from './memoryStorage';

export const FAULTS = ['dropped', 'replyLost', 'late', 500, 503, 429, 401, 'crash'] as const;
export type Fault = (typeof FAULTS)[number] | null;

const reader = createLabelReader(bundledTable);

/** What the tabs of one browser, or the launches of one app, have in common. */
export function createDevice() {
  return { disk: memoryStorage(), exclusively: createTurns() };
}

/** The app's queue on the real API, with a link that fails as `faults` says, request by request. */
export class Phone {
  engine!: SyncEngine;
  hasNetwork = true;
  faults: Fault[] = [];
  requests: string[] = [];
  paywalls = 0;
  beforeReplay = async () => {};
  /** Requests that the phone gave up on, and that reach the server at `deliverLate`. */
  private late: (() => Promise<unknown>)[] = [];
  private token: string;
  private halt: 'crashed' | 'signedOut' | null = null;

  constructor(
    private readonly serverUrl: string,
    private readonly member: TestMember,
    readonly device = createDevice(),
  ) {
    this.token = member.token;
  }

  get view() {
    return this.engine.view;
  }

  get commands() {
    return commandsOf(this.engine, randomUUID);
  }

  /** Starts the app, or kills it and starts it again. Only storage carries over. */
  async launch(): Promise<this> {
    this.engine?.stop();
    if (this.halt === 'signedOut') {
      const credentials = { email: this.member.email, password: PASSWORD };
      this.token = (await this.member.post('/auth/login', credentials)).body.token;
    }
    this.halt = null;
    const { disk, exclusively } = this.device;
    this.engine = new SyncEngine({
      memberId: this.member.id,
      call: this.connect(),
      storage: jsonStorage(disk),
      bulkStorage: jsonStorage(inChunks(disk)),
      tabs: { exclusively, watch: () => () => {} },
      newId: randomUUID,
      hasNetwork: () => this.hasNetwork,
      beforeReplay: () => this.beforeReplay(),
      onChange() {},
      onMember() {},
      onScanLimit: () => void (this.paywalls += 1),
    });
    await this.engine.load();
    return this;
  }

  /** One attempt. After a crash or a 401 in it, the member comes back and signs in. */
  async sync(options?: { refresh: boolean }): Promise<void> {
    await this.engine.sync(options);
    if (this.halt) await this.launch();
  }

  async deliverLate(): Promise<void> {
    await Promise.allSettled(this.late.splice(0).map((request) => request()));
  }

  async scan(name: string | null, ingredientsRaw = CREAM) {
    const body = { ingredientsRaw, category: 'skincare', name } as const;
    const scanId = await this.commands.scan(body, reader.read(ingredientsRaw));
    return { scanId, product: this.product(this.scanRecord(scanId).productId) };
  }

  correct(scanId: string, choices: Choices) {
    const result = reader.read(this.scanRecord(scanId).ingredientsRaw, choices);
    return this.commands.correct(scanId, choices, result);
  }

  scanRecord(anyId: string) {
    return this.view.records.scans.get(currentId(this.view.records, anyId))!;
  }

  product(anyId: string): Product {
    return this.view.records.products.get(currentId(this.view.records, anyId))!;
  }

  /** In the form of `shelfOnServer`. */
  shelf() {
    const { shelf, routines } = this.view.records;
    const nameOf = (id: string) => this.product(id).name;
    return {
      items: [...shelf].map(([id, { status }]) => `${nameOf(id)}: ${status}`).sort(),
      am: routines.am.map(nameOf),
      pm: routines.pm.map(nameOf),
    };
  }

  /** A client for the current session, which is not the first one after a 401. */
  get api(): Call {
    const { token } = this;
    return createCall({ serverUrl: this.serverUrl, token: () => token });
  }

  private connect(): Call {
    const { token, serverUrl } = this;
    const halt = (reason: 'crashed' | 'signedOut') => {
      this.halt = reason;
      this.engine.stop();
    };
    const real = createCall({
      serverUrl,
      token: () => token,
      onSignedOut: () => halt('signedOut'),
    });
    const call = async (route: Route, input: object, options: CallOptions) => {
      const fault = this.faults.shift() ?? null;
      const request = () => real(route, input, options);
      this.requests.push(`${route.method} ${route.path}`);
      if (fault === null) return request();
      if (fault === 401) {
        await this.member.post('/auth/logout', undefined, { authorization: `Bearer ${token}` });
        return request();
      }
      if (typeof fault === 'number') throw new Refusal(fault, 'failed', 'The server failed.');
      if (fault === 'late') {
        const { idempotencyKey } = options;
        const plain = this.api;
        this.late.push(() => plain(route, input, { idempotencyKey }));
      }
      if (fault === 'replyLost' || fault === 'crash') await Promise.allSettled([request()]);
      if (fault === 'crash') halt('crashed');
      throw new ConnectionLost();
    };
    return call as Call;
  }
}

export async function shelfOnServer(call: Call) {
  const { items } = await call(listShelf, { query: {} });
  const routines = await call(getRoutines);
  const names = new Map(items.map(({ product }) => [product.id, product.name]));
  const inOrder = (slot: 'am' | 'pm') =>
    routines[slot].map((step, index) =>
      step.position === index + 1 ? names.get(step.productId) : 'a gap',
    );
  return {
    items: items.map(({ product, status }) => `${product.name}: ${status}`).sort(),
    am: inOrder('am'),
    pm: inOrder('pm'),
  };
}
