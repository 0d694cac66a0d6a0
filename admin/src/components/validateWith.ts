import type { Route } from '@runback/core/api/route';
import type { Validator } from 'react-admin';

type Schema = NonNullable<Route['body']>;

/** An input validator from one of core's schemas, so that the form and the server apply the same rule. */
export function validateWith(schema: Schema): Validator {
  return (value: unknown) => {
    // An empty input holds '', undefined or null, depending on its history. Forms submit it as null.
    if (value === '' || value === undefined || value === null) {
      return schema.safeParse(null).success ? undefined : 'ra.validation.required';
    }
    return schema.safeParse(value).error?.issues[0]?.message;
  };
}
