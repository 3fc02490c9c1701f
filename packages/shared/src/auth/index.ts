export * from './credentials.ts';
export * from './requests.ts';
