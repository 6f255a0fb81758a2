import { parentPort, workerData } from 'node:worker_threads';
import { expose } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter.js';
import { startNetworks, type Models } from '@porescore/ocr';

expose(await startNetworks(workerData as Models), nodeEndpoint(parentPort!));
