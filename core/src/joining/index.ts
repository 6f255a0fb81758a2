export * from './join';
export * from './photo-list';
