import type { Feature } from '../../platform';

export const contentFeature: Feature = () => {};
