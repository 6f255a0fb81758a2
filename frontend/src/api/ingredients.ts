import { getIngredients } from '@porescore/core/contract/ingredients';
import {
  packTable,
  unpackTable,
  type IngredientTable,
  type PackedTable,
} from '@porescore/core/ingredients';
import {
  createLabelReader,
  indexTable,
  type LabelReader,
  type TableIndex,
} from '@porescore/core/reading';
import { useEffect } from 'react';
import { create } from 'zustand';
import { bulkStorage } from '@/device/storage';
import { rememberReadings } from '@/lib/rememberReadings';
import { call } from './client';
import { ConnectionLost } from './errors';

const KEY = 'ingredient-table';

interface Downloaded {
  /** A later release of the app ships a table of its own, which then takes over. */
  replaces: string;
  packed: PackedTable;
  index: TableIndex;
}

interface Loaded {
  table: IngredientTable;
  reader: LabelReader;
}

const useLoaded = create<Partial<Loaded>>(() => ({}));
let refreshing: Promise<unknown> | undefined;

/** The table is large, so no screen waits for it to load. */
const importTable = () =>
  import('@porescore/core/bundled').catch(() => Promise.reject(new ConnectionLost()));

function adopt(table: IngredientTable, index: TableIndex): Loaded {
  const loaded = { table, reader: rememberReadings(createLabelReader(table, index)) };
  useLoaded.setState(loaded);
  return loaded;
}

async function load(): Promise<Loaded> {
  const { bundledTable, bundledIndex } = await importTable();
  const isLoaded = useLoaded.getState().table !== undefined;
  const saved = isLoaded ? null : await bulkStorage.get<Downloaded>(KEY).catch(() => null);
  const { table, reader } = useLoaded.getState();
  if (table && reader) return { table, reader };
  return saved?.replaces === bundledTable.version
    ? adopt(unpackTable(saved.packed), saved.index)
    : adopt(bundledTable, bundledIndex);
}

async function download(): Promise<void> {
  const { version } = (await load()).table;
  const table = await call(getIngredients, {}, { headers: { 'If-None-Match': `"${version}"` } });
  if (table.version === version) return;
  const { bundledTable } = await importTable();
  const index = indexTable(table);
  adopt(table, index);
  await bulkStorage.set(KEY, {
    replaces: bundledTable.version,
    packed: packTable(table),
    index,
  } satisfies Downloaded);
}

/** Takes the server's table if it differs. On any failure the one in hand goes on serving. */
export async function refreshTable(): Promise<void> {
  await (refreshing ??= Promise.allSettled([download()]));
  refreshing = undefined;
}

export async function loadLabelReader(): Promise<LabelReader> {
  return (await load()).reader;
}

function useLoadedPart<Part extends keyof Loaded>(part: Part): Loaded[Part] | undefined {
  useEffect(() => void Promise.allSettled([load()]), []);
  return useLoaded((loaded) => loaded[part]) as Loaded[Part] | undefined;
}

export function useLabelReader(): LabelReader | undefined {
  return useLoadedPart('reader');
}

export function useIngredientTable(): IngredientTable | undefined {
  return useLoadedPart('table');
}
