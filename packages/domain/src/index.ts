export * from './actions';
export * from './calendar';
export * from './land';
export * from './limits';
export * from './numbers';
export * from './session';
export * from './sync';
export * from './text';
