import type { Feature } from '../../platform';

export const homeFeature: Feature = () => {};
