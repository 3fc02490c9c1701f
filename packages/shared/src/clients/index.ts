export * from './birthday.ts';
export * from './client.ts';
