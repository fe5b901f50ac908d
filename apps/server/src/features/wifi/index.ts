import type { Feature } from '../../platform';

export const wifiFeature: Feature = () => {};
