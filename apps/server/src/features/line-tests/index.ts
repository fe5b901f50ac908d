import type { Feature } from '../../platform';

export const lineTestsFeature: Feature = () => {};
