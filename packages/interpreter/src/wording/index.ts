export * from './language';
export * from './prose-schema';
export * from './sentences';
export * from './wording-fault';
