import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { except } from "hono/combine";
import { cors } from "hono/cors";
import type { Logger } from "pino";

const MAX_BODY_BYTES = 4096;

export type CorsOrigins = string[] | "*";

/** The URL, headers and body are the client's text, so none of them is logged. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startTime);
    logger.info({ status: context.res.status, durationMs }, "Request handled");
  };
}

// cors and bodyLimit each wrap a body in a web stream, which is slow on Node,
// so both are skipped for the requests that they would let through unchanged.

export function allowOrigins(origins: CorsOrigins): MiddlewareHandler {
  return except(
    (context) => context.req.header("Origin") === undefined,
    cors({
      origin: origins,
      allowMethods: ["POST"],
      allowHeaders: ["Content-Type"],
    }),
  );
}

export function limitBodySize(): MiddlewareHandler {
  return except(
    // Node's parser ends the body at Content-Length, and rejects that header on a chunked request.
    (context) => Number(context.req.header("Content-Length")) <= MAX_BODY_BYTES,
    bodyLimit({
      maxSize: MAX_BODY_BYTES,
      onError: (context) => context.json({ code: "too_large" }, 413),
    }),
  );
}
