export * from './booking.ts';
export * from './price.ts';
export * from './span.ts';
export * from './status.ts';
