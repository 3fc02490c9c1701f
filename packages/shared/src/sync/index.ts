export * from './merge.ts';
export * from './page.ts';
export * from './versions.ts';
