export * from './createClientSearch.ts';
export * from './kanaKey.ts';
