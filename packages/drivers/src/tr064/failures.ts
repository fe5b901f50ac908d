import { orNull, type ModemError } from '@modem/core';
import { isIsolated } from '../shared/failures';
import { SoapFault } from './soap';

/** A failure of one request that asking again would not mend. */
export const isLasting = (error: ModemError): boolean => isIsolated(error) && error.code !== 'busy';

/** Null if a list has no such entry: faults 713 and 714. */
export const ifListed = <T>(answer: Promise<T>): Promise<T | null> =>
  orNull(answer, (error) => error instanceof SoapFault && [713, 714].includes(error.fault));
