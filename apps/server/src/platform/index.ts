export type { Db } from './database/database';
export { isUniqueViolation } from './database/errors';
export type { Caller } from './guard';
export { SerialisedJson, type Api, type Call, type Feature } from './http/api';
export type { Services } from './services';
export { httpUrlSetting, readSettings } from './settings';
