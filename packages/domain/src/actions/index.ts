export * from './actionType';
export * from './attention';
export * from './finaliseRules';
export * from './harvestInterval';
export * from './model';
export * from './productLines';
export * from './productNeeded';
