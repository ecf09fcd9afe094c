export * from './batches';
export * from './calls';
export * from './documents';
export * from './landParts';
export * from './protocol';
