import { orNull } from '@modem/core';
import { SoapFault } from './soap';

/** Null if a list has no such entry: faults 713 and 714. */
export const ifListed = <T>(answer: Promise<T>): Promise<T | null> =>
  orNull(answer, (error) => error instanceof SoapFault && [713, 714].includes(error.fault));
