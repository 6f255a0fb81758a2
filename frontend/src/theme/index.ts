export type { IconName } from './iconNames';
export * from './metrics';
export * from './palettes';
export * from './scheme';
export * from './type';
