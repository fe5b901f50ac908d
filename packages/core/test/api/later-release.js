// Makes up what a later backend could answer, from a schema alone.
import fc from 'fast-check';
import { z } from 'zod';

export const NEW_VALUE = 'from-a-later-release';

const TEXTS = ['2027-01-06T10:00:00.000Z', 'AA:BB:CC:DD:EE:FF', 'https://example.test/', 'text'];

const fits = (schema, value) => schema.safeParse(value).success;

/** Values that fit a schema with no parts. */
function leaves(schema) {
  const { type, pattern, minimum, maximum } = z.toJSONSchema(schema, { unrepresentable: 'any' });
  const plain = type === 'string' ? TEXTS : [1, minimum, maximum, true, null];
  const fitting = (values) => values.filter((value) => fits(schema, value));
  if (fitting(plain).length > 0 || !pattern) return fitting(plain);
  return fitting(fc.sample(fc.stringMatching(new RegExp(pattern)), { seed: 1, numRuns: 20 }));
}

/** A rule between its fields, such as that two times differ, is met by changing one of them. */
function sampleObject(schema) {
  const first = mapValues(schema.shape, sample);
  if (fits(schema, first)) return first;
  return Object.entries(schema.shape)
    .flatMap(([key, of]) => leaves(of).map((value) => ({ ...first, [key]: value })))
    .find((each) => fits(schema, each));
}

const keysOf = (keyType) => keyType.options ?? [sample(keyType)];
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

const samples = new Map();

/** A value with every optional part filled in. It is shared, so copy it to change it. */
export function sample(schema) {
  if (!samples.has(schema)) samples.set(schema, makeSample(schema));
  return samples.get(schema);
}

function makeSample(schema) {
  const { def } = schema;
  if (def.innerType) return sample(def.innerType);
  if (def.type === 'pipe') return sample(def.in);
  if (def.type === 'enum') return schema.options[0];
  if (def.type === 'literal') return def.values[0];
  if (def.type === 'union') return sample(def.options[0]);
  if (def.type === 'object') return sampleObject(schema);
  if (def.type === 'array') return [sample(def.element)];
  if (def.type === 'tuple') return def.items.map(sample);
  if (def.type !== 'record') return leaves(schema)[0];
  return Object.fromEntries(keysOf(def.keyType).map((key) => [key, sample(def.valueType)]));
}

const under = (key, wrap) => (change) => ({
  value: wrap(change.value),
  at: [key, ...change.at],
  item: change.item && [key, ...change.item],
});
const asItem = (change) => ({ ...change, item: change.item ?? [] });

/**
 * A `value` for each place `at` which a list of values could grow. `item` is the path of the
 * smallest part around it that a reader can do without, if there is one.
 */
export function laterAnswers(schema) {
  const { def } = schema;
  if (def.innerType) return laterAnswers(def.innerType).map(asItem);
  if (def.type === 'pipe') return laterAnswers(def.in);
  if (def.type === 'union') return def.options.flatMap(laterAnswers);
  if (def.type === 'enum' || def.type === 'literal') {
    const generic = ['other', 'unknown'].some((value) => schema.options?.includes(value));
    return [{ value: NEW_VALUE, at: [], item: generic ? [] : undefined }];
  }
  if (def.type === 'array') {
    const afterAKnownOne = under(1, (value) => [sample(def.element), value]);
    return laterAnswers(def.element).map(asItem).map(afterAKnownOne);
  }
  const inField = (key) => under(key, (value) => ({ ...sample(schema), [key]: value }));
  if (def.type === 'object') {
    return Object.entries(def.shape).flatMap(([key, of]) => laterAnswers(of).map(inField(key)));
  }
  if (def.type !== 'record') return [];
  const newKey = inField(NEW_VALUE)({ value: sample(def.valueType), at: [], item: [] });
  const newValues = laterAnswers(def.valueType).map(asItem);
  return [newKey, ...newValues.map(inField(keysOf(def.keyType)[0]))];
}
