const MAX_REMEMBERED = 4096;

/** For a pure parser of text that is the same on a whole fleet. Callers share the results. */
export function remembered<Value>(parse: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    let value = known.get(text);
    if (value === undefined) {
      if (known.size >= MAX_REMEMBERED) known.clear();
      known.set(text, (value = parse(text)));
    }
    return value;
  };
}
