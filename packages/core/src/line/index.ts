export * from './causes';
export * from './facts';
export * from './figures';
export * from './grades';
export * from './judge';
export { CLOSER_LOOK_MS, lineCapacityKbps, needsCloserLook } from './load';
export * from './routes';
export * from './snapshot';
export * from './verdict';
