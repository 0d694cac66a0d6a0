/** Derives invalid requests from an OpenAPI operation: a valid request with one value replaced. */
import { cloneDeep, set } from 'lodash-es';

const NESTING_MARKER = 'NESTED_ARRAYS';
const NESTING_DEPTH = 20_000;

/** JSON.stringify would overflow the stack on the nested value, so it is substituted as text. */
function serializeBody(body) {
  return JSON.stringify(body)?.replace(
    `"${NESTING_MARKER}"`,
    '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  );
}

function getFirstVariant(schema) {
  const variants = schema.anyOf ?? schema.oneOf;
  return variants ? getFirstVariant(variants[0]) : { ...schema, type: [schema.type].flat()[0] };
}

function createValidValue(rawSchema, name, getId) {
  const schema = getFirstVariant(rawSchema);
  if (schema.enum ?? schema.const) return schema.const ?? schema.enum[0];
  if (schema.format === 'uuid') return getId(name);
  if (schema.format === 'date-time') return '2027-03-20T12:00:00Z';
  if (schema.format === 'date') return '2027-03-20';
  if (schema.type === 'array') return [createValidValue(schema.items ?? {}, name, getId)];
  if (schema.type === 'object') {
    return Object.fromEntries(
      Object.entries(schema.properties ?? {}).map(([key, property]) => [
        key,
        createValidValue(property, key, getId),
      ]),
    );
  }
  return { string: name === 'cursor' ? undefined : 'valid', boolean: true, integer: 1, number: 1 }[
    schema.type
  ];
}

/** Returns `[path, schema, isRequired]` for `schema` and everything nested in it. */
function listFields(rawSchema, path, isRequired) {
  const schema = getFirstVariant(rawSchema);
  const properties = Object.entries(schema.properties ?? {}).flatMap(([key, property]) =>
    listFields(property, [...path, key], schema.required?.includes(key)),
  );
  return [
    [path, schema, isRequired],
    ...properties,
    ...(schema.items ? listFields(schema.items, [...path, 0], false) : []),
  ];
}

/** `isInvalid: false` marks an extreme value that a route may accept, but must not fail on. */
function listReplacements(schema, isRequired, isInBody) {
  const isText = schema.type === 'string';
  const isNumber = schema.type === 'integer' || schema.type === 'number';
  return [
    isRequired && { label: 'missing', value: undefined },
    isInBody && { label: 'mistyped', value: isText ? 7 : 'text' },
    isInBody && { label: 'deeply nested', value: NESTING_MARKER },
    { label: 'oversized', value: 'x'.repeat(isInBody ? 500_000 : 5000) },
    { label: 'NUL', value: 'a\0b' },
    schema.format === 'uuid' && { label: 'malformed ID', value: '1234-not-a-uuid' },
    schema.format === 'uuid' && { label: 'unknown ID', value: crypto.randomUUID(), isInvalid: false },
    isText && { label: 'SQL and markup', value: `'"\\%_<b>${'😀'}`, isInvalid: false },
    isText && isInBody && { label: 'unpaired surrogate', value: '\ud800', isInvalid: false },
    isNumber && { label: 'largest integer', value: Number.MAX_SAFE_INTEGER, isInvalid: false },
    isNumber && { label: 'negative', value: -1, isInvalid: false },
    schema.format === 'date' && { label: 'year 0', value: '0000-01-01', isInvalid: false },
    schema.format === 'date-time' && { label: 'year 0', value: '0000-01-01T00:00:00Z', isInvalid: false },
  ].filter(Boolean);
}

function buildRequest({ method, path }, input) {
  const query = new URLSearchParams(
    Object.entries(input.query ?? {}).filter(([, value]) => value !== undefined),
  );
  const url = `${path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(input.path[name] ?? ''))}?${query}`;
  return { method, url, body: serializeBody(input.body) };
}

/** `getId(name)` returns an existing ID that suits the field called `name`. */
export function listInvalidRequests(operation, getId) {
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  const validInput = { body: bodySchema && createValidValue(bodySchema, 'body', getId) };
  const fields = bodySchema ? listFields(bodySchema, ['body'], true) : [];
  for (const { in: location, name, schema, required } of operation.parameters) {
    set(validInput, [location, name], createValidValue(schema, name, getId));
    fields.push([[location, name], getFirstVariant(schema), required]);
  }

  return fields.flatMap(([path, schema, isRequired]) =>
    listReplacements(schema, isRequired, path[0] === 'body').map(({ label, value, isInvalid = true }) => ({
      ...buildRequest(operation, set(cloneDeep(validInput), path, value)),
      description: `${operation.method} ${operation.path} with ${path.join('.')} ${label}`,
      isInvalid,
    })),
  );
}
