export * from './names';
export * from './packing';
export * from './types';
