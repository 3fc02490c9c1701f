export * from './colors';
export * from './radius';
export * from './sizes';
export * from './spacing';
export * from './typography';
