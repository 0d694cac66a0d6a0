/** Gives every failure the same shape: `{error: {code, message}}`. */
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { badInput, Refusal } from './refusal';

function asRefusal(error: FastifyError | Refusal): Refusal | null {
  if (error instanceof Refusal) return error;
  const fault = error.validation?.[0];
  if (fault) {
    const field = fault.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return badInput(`${field}: ${fault.message}`);
  }
  if (error.statusCode === 413) return new Refusal(413, 'too_large', 'That is too large to send.');
  if (error.statusCode && error.statusCode < 500)
    return new Refusal(error.statusCode, 'bad_input', error.message);
  return null;
}

export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  if (!refusal) request.log.error({ code: error.code, stack: error.stack }, 'Request failed');
  const { status, code, message } =
    refusal ?? new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.');
  void reply.status(status).type('application/json').send({ error: { code, message } });
}
