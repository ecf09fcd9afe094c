export * from './bounds';
export * from './geometry';
export * from './labels';
export * from './landIndex';
export * from './model';
export * from './sameGround';
