import type { Feature } from '../../platform';

export const devicesFeature: Feature = () => {};
