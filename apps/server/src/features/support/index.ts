import type { Feature } from '../../platform';

export const supportFeature: Feature = () => {};
