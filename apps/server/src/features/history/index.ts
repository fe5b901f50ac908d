import type { Feature } from '../../platform';

export const historyFeature: Feature = () => {};
