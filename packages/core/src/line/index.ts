export * from './facts';
export * from './figures';
export * from './grades';
export * from './judge';
export { lineCapacityKbps } from './rules/saturation';
export * from './snapshot';
export * from './verdict';
