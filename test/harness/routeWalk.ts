/** Lists the requests that a server's own OpenAPI description allows, so a test covers routes yet to come. */

/** Every operation, as `{method, path, parameters, requestBody, security}`. */
export async function operationsOf({ url }) {
  const { paths } = await (await fetch(`${url}/openapi.json`)).json();
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      method: method.toUpperCase(),
      path,
      parameters: [],
      ...operation,
    })),
  );
}

function choicesFor({ name, schema, required }, { ids, text }) {
  const choices = (schema.anyOf ?? [schema]).flatMap((each) => {
    if (each.enum ?? each.const) return each.enum ?? [each.const];
    if (each.format === 'uuid') return ids;
    return each.type === 'string' ? [text] : [1];
  });
  return [...(required ? [] : [undefined]), ...(name === 'cursor' ? [] : choices)];
}

/** An operation's address with every combination of the given ids, the text and its own fixed choices. */
export function addressesOf({ path, parameters }, samples) {
  return parameters.reduce(
    (addresses, parameter) =>
      addresses.flatMap((address) =>
        choicesFor(parameter, samples).map((choice) => {
          if (choice === undefined) return address;
          const value = encodeURIComponent(choice);
          return parameter.in === 'path'
            ? address.replace(`{${parameter.name}}`, value)
            : `${address}&${parameter.name}=${value}`;
        }),
      ),
    [`${path}?`],
  );
}
