export * from './birthday.ts';
export * from './client.ts';
export * from './phone.ts';
export * from './reading.ts';
