export type { Db } from './database/database';
export { isUniqueViolation } from './database/errors';
export { SerialisedJson, type Api, type Call, type Feature } from './http/api';
export { checked } from './http/checked';
export type { Services } from './services';
export { httpUrlSetting, readSettings } from './settings';
