import type { JoinOutcome } from './wifi-join-outcome';

export const canJoinWifi: boolean = false;

export const joinWifi = async (): Promise<JoinOutcome> => 'unsupported';
