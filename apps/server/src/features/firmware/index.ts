import type { Feature } from '../../platform';

export const firmwareFeature: Feature = () => {};
