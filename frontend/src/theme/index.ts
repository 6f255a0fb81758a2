export type { GlyphName } from './iconNames';
export * from './inks';
export * from './metrics';
export * from './palettes';
export * from './scheme';
export * from './type';
