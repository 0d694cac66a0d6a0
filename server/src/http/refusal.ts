/** An error that is the answer: its status, code and message go to the client as they are. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function badInput(message: string, code = 'bad_input'): Refusal {
  return new Refusal(400, code, message);
}

export function notAllowed(code: string, message: string): Refusal {
  return new Refusal(403, code, message);
}

export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not_found', `We couldn't find that ${thing}.`);
}

export function wrongState(code: string, message: string): Refusal {
  return new Refusal(409, code, message);
}

export function orNotFound<Value>(value: Value | null | undefined, thing: string): Value {
  if (value === undefined || value === null) throw notFound(thing);
  return value;
}
