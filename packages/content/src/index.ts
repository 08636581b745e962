export * from './check-typing';
export * from './content-folder';
export * from './problems';
export * from './root';
