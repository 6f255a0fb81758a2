export { bundledTable } from '@porescore/core/bundled';
export { createLabelReader } from '@porescore/core/reading';
