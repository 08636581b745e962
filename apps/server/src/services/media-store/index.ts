export * from './disk-store';
export type * from './media-store';
