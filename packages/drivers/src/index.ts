export type * from './driver';
export * from './lan-drivers';
export * from './report';
export * from './shared/http';
export * from './shared/xml';
