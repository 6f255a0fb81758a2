export * from './plans';
export * from './record';
export * from './standing';
export * from './test-receipt';
