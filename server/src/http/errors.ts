import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

export const errorSchema = z.object({ error: z.string(), message: z.string() });

/** Thrown by a route. Its message reaches the client, whatever the status. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    /** The reply's `error`, for a client that must tell two refusals of one status apart. */
    readonly reason = STATUS_CODES[statusCode],
  ) {
    super(message);
  }
}

function explain(error: FastifyError, request: FastifyRequest): string {
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return `The body is larger than the limit of ${request.routeOptions.bodyLimit} bytes`;
  }
  const issues = error.validation?.slice(0, 3).map(({ instancePath, message }) => {
    const field = instancePath.slice(1).replaceAll('/', '.');
    return `${field || error.validationContext}: ${message}`;
  });
  return issues?.join('; ') ?? error.message;
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const status = error.statusCode && error.statusCode >= 400 ? error.statusCode : 500;
  const expected = status < 500 || error instanceof HttpError;
  if (!expected) request.log.error(error);
  void reply
    .status(status)
    .type('application/json')
    .send({
      error: error instanceof HttpError ? error.reason : STATUS_CODES[status],
      message: expected ? explain(error, request) : 'The server failed. Its log has the cause.',
    });
}
