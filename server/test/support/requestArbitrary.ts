import * as fc from 'fast-check';
import { getJsonSchema, resolveSchema } from './openApi.ts';

const EDGE_VALUES = [
  null,
  '',
  ' ',
  '\0',
  '%',
  '_',
  '\\',
  "'",
  '🚲',
  '../x',
  'NaN',
  -1,
  0.5,
  2 ** 31,
  1e308,
  [],
  {},
];
const EDGE_TIMESTAMPS = [
  '0000-01-01T00:00:00Z',
  '2027-05-01T08:00:00+23:59',
  '9999-12-31T23:59:59Z',
];

const invalidValueArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_VALUES),
  fc.jsonValue({ maxDepth: 2 }),
);

function mixArbitraries(usualWeight, usual, rare) {
  return fc.oneof({ weight: usualWeight, arbitrary: usual }, { weight: 1, arbitrary: rare });
}

function createStringArbitrary({ format, pattern, minLength, maxLength }) {
  if (format === 'uuid') return fc.uuid();
  if (format === 'email') return fc.stringMatching(/^[\w.+'-]+@example\.test$/);
  if (format === 'date-time') {
    const dates = fc.date({ min: new Date(0), max: new Date('2100'), noInvalidDate: true });
    return mixArbitraries(
      9,
      dates.map((date) => date.toISOString()),
      fc.constantFrom(...EDGE_TIMESTAMPS),
    );
  }
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(
    fc.string({ minLength, maxLength }),
    fc.string({ minLength, maxLength, unit: 'binary' }),
  );
}

function createObjectArbitrary({ properties = {}, required = [] }, knownValues) {
  const fields = Object.entries(properties).map(([name, schema]) => {
    const generated = createValueArbitrary(schema, knownValues);
    const valid = knownValues[name]
      ? mixArbitraries(6, fc.constantFrom(...knownValues[name]), generated)
      : generated;
    return [name, mixArbitraries(40, valid, invalidValueArbitrary)];
  });
  return fc.record(Object.fromEntries(fields), { requiredKeys: required, noNullPrototype: true });
}

function createValueArbitrary(schemaOrReference, knownValues) {
  const schema = resolveSchema(schemaOrReference);
  const alternatives = Array.isArray(schema.type)
    ? schema.type.map((type) => ({ ...schema, type }))
    : schema.anyOf;
  if (alternatives)
    return fc.oneof(...alternatives.map((item) => createValueArbitrary(item, knownValues)));
  if (schema.enum) return fc.constantFrom(...schema.enum);

  const range = { min: schema.minimum, max: schema.maximum };
  const factoriesByType = {
    null: () => fc.constant(null),
    boolean: () => fc.boolean(),
    integer: () => fc.integer(range),
    number: () => fc.double({ ...range, noNaN: true, noDefaultInfinity: true }),
    string: () => createStringArbitrary(schema),
    array: () => fc.array(createValueArbitrary(schema.items, knownValues), { maxLength: 3 }),
    object: () => createObjectArbitrary(schema, knownValues),
  };
  return factoriesByType[schema.type]();
}

function createParameterSchema(operation, location) {
  const parameters = operation.parameters.filter((parameter) => parameter.in === location);
  return {
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
}

/**
 * Generates requests for an operation of openapi.json: mostly valid, with an occasional invalid
 * field. knownParams and knownFields list, by name, values that lead past the lookups.
 */
export function createRequestArbitrary(operation, knownParams, knownFields) {
  const bodySchema = getJsonSchema(operation.requestBody);
  const isUpload = operation.requestBody && !bodySchema;
  return fc.record({
    params: createObjectArbitrary(createParameterSchema(operation, 'path'), knownParams),
    query: createObjectArbitrary(createParameterSchema(operation, 'query'), knownFields),
    ...(bodySchema && { body: createValueArbitrary(bodySchema, knownFields) }),
    ...(isUpload && { file: createDamagedFileArbitrary(knownFields.file) }),
  });
}

/** Truncates one of the valid files and appends random bytes. */
function createDamagedFileArbitrary(validFiles) {
  return fc
    .tuple(fc.constantFrom(...validFiles), fc.nat(2000), fc.uint8Array())
    .map(([file, length, suffix]) => Buffer.concat([file.subarray(0, length), suffix]));
}
