/**
 * `suggested`: Android has been given the network and joins it by itself, in its own time.
 * `unsupported`: this phone, or this kind of network, must be joined from the system's settings.
 */
export type JoinOutcome = 'joined' | 'suggested' | 'declined' | 'failed' | 'unsupported';
