import { LIMITS } from '@tidelane/domain/limits';
import { daySchema, idSchema } from '@tidelane/domain/schemas';
import { isPlainObject } from 'es-toolkit';
import fc from 'fast-check';

const SEED = 11;
const SAMPLES_PER_VALUE = 2;

const ARBITRARIES_BY_TYPE = {
  string: fc.string(),
  number: fc.integer(),
  boolean: fc.boolean(),
  array: fc.array(fc.integer(), { maxLength: 2 }),
  object: fc.record({ value: fc.integer() }),
};

/** Returns the invalid replacements for a valid `value`, or undefined if it does not apply to it. */
type Mutation = (value: unknown) => fc.Arbitrary<unknown> | undefined;

function getJsonType(value: unknown) {
  // A field that is null in a valid input may accept a string, but no other replacement.
  if (value === null) return 'string';
  return Array.isArray(value) ? 'array' : typeof value;
}

function changeType(value: unknown) {
  const otherTypes = Object.entries(ARBITRARIES_BY_TYPE).filter(
    ([type]) => type !== getJsonType(value),
  );
  return fc.oneof(...otherTypes.map(([, arbitrary]) => arbitrary));
}

function addUnknownField(value: unknown) {
  if (!isPlainObject(value)) return undefined;
  return fc
    .constantFrom('owner_id', 'revision', 'deleted', 'paid_plan', 'constructor')
    .map(field => ({ ...value, [field]: true }));
}

function addSlashToId(value: unknown) {
  if (!idSchema.safeParse(value).success) return undefined;
  return fc.constantFrom(`${value}/`, `/${value}`, `../${value}`, `${value}/tasks/${value}`);
}

function makeDateImpossible(value: unknown) {
  if (!daySchema.safeParse(value).success) return undefined;
  return fc.constantFrom(
    '2026-02-29',
    '2026-04-31',
    '2026-13-01',
    '0000-01-01',
    '9999-12-31',
    '2026-3-2',
  );
}

function makeOversized(value: unknown) {
  if (typeof value === 'string')
    return fc.constant(value.padEnd(LIMITS.descriptionLength + 1, '1'));
  if (typeof value === 'number') return fc.constantFrom(1e16, -1e16, Number.MAX_VALUE);
  return Array.isArray(value) ? fc.constant(Array(1_001).fill(value[0])) : undefined;
}

export const MUTATIONS: [name: string, mutation: Mutation][] = [
  ['a wrong type', changeType],
  ['an unknown field', addUnknownField],
  ['an id containing "/"', addSlashToId],
  ['an impossible date', makeDateImpossible],
  ['an oversized value', makeOversized],
];

/** Lists `input` and every value nested in it. */
export function listValues(
  input: unknown,
  path: string[] = [],
): { path: string[]; value: unknown }[] {
  const children = typeof input === 'object' && input ? Object.entries(input) : [];
  return [
    { path, value: input },
    ...children.flatMap(([key, child]) => listValues(child, [...path, key])),
  ];
}

/** Returns a copy of `input` with `replacement` at `path`. */
export function replaceValue(input, [key, ...remainingPath]: string[], replacement: unknown) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(input) ? [...input] : { ...input };
  copy[key] = replaceValue(input[key], remainingPath, replacement);
  return copy;
}

/** Applies `mutation` to each value of `validInput` in turn, with seeded replacements. */
export function listMutants(validInput: unknown, mutation: Mutation, seedOffset = 0) {
  return listValues(validInput).flatMap(({ path, value }, index) => {
    const arbitrary = mutation(value);
    if (!arbitrary) return [];
    const samples = fc.sample(arbitrary, {
      seed: SEED + seedOffset + index,
      numRuns: SAMPLES_PER_VALUE,
    });
    return [...new Set(samples)].map(sample => ({
      field: path.join('.'),
      input: replaceValue(validInput, path, sample),
    }));
  });
}
