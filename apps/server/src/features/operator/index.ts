import type { Feature } from '../../platform';

export const operatorFeature: Feature = () => {};
