export * from './awaited-record';
export * from './cache';
export * from './client';
export * from './failure';
export * from './online';
export * from './send';
export * from './session';
export * from './sign-out';
