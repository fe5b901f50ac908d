import type { Feature } from '../../platform';

export const operationsFeature: Feature = () => {};
