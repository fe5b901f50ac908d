import type * as Phone from './wifi-join.native';

export const canJoinWifi: boolean = false;

export const joinWifi: typeof Phone.joinWifi = async () => 'unsupported';
