export * from './reader';
export * from './types';
export { indexTable, type TableIndex } from './table-index';
