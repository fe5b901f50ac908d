type Value = string | number | boolean;
export type Args = Record<string, string>;

/** Argument names are given without the `New` that they have on the wire. */
export interface Action {
  inputs: string[];
  outputs: string[];
  run(args: Args): Record<string, Value>;
}

export interface Service {
  /** Such as `DeviceInfo`, with its number where there are several. */
  name: string;
  number?: number;
  /** The domain of its `serviceId`, where that is not made from its name. */
  idDomain?: string;
  /** The last part of its control address, and the start of its SCPD's. */
  control: string;
  scpd: string;
  actions: Record<string, Action>;
}

export class Fault extends Error {
  constructor(readonly code: number) {
    super(FAULT_TEXTS[code]);
  }
}

const FAULT_TEXTS: Record<number, string> = {
  401: 'Invalid Action',
  402: 'Invalid Args',
  503: 'Auth. failed',
  600: 'Argument Value Invalid',
  713: 'SpecifiedArrayIndexInvalid',
  714: 'NoSuchEntryInArray',
  718: 'ConflictInMappingEntry',
  801: 'StringArgumentTooShort',
  802: 'StringArgumentTooLong',
  803: 'StringArgumentInvalidCharacters',
  866: 'second factor authentication required',
};

export function fail(code: number): never {
  throw new Fault(code);
}

export type Outputs<T> = Record<string, Value | ((subject: T) => Value)>;

export const describe = <T>(subject: T, outputs: Outputs<T>): Record<string, Value> =>
  Object.fromEntries(
    Object.entries(outputs).map(([name, output]) => [
      name,
      typeof output === 'function' ? output(subject) : output,
    ]),
  );

/** An action that finds or changes something, and then describes it. */
export function action<Input extends string, T>(
  inputs: Input[],
  act: (args: Record<Input, string>) => T,
  outputs: Outputs<T> = {},
): Action {
  return {
    inputs,
    outputs: Object.keys(outputs),
    run: (args) => describe(act(args as Record<Input, string>), outputs),
  };
}

export const getter = <T>(look: () => T, outputs: Outputs<T>): Action => action([], look, outputs);

export const toSwitch = (text: string): boolean =>
  /^(1|true)$/.test(text) || (!/^(0|false)$/.test(text) && fail(402));
