export * from './claims';
export * from './names';
export * from './packing';
export * from './types';
