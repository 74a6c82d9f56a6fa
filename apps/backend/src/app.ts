import {
  ASK_PATH,
  askRequestSchema,
  askResponseSchema,
  type AskInput,
} from "@valinch/guide-api/schemas";
import { Hono } from "hono";
import type { UnofficialStatusCode } from "hono/utils/http-status";
import type { Logger } from "pino";
import { getRedactedStack } from "./error-summary";
import {
  allowOrigins,
  limitBodySize,
  logRequests,
  type CorsOrigins,
} from "./middleware";
import type { QuotaService } from "./quota/quota-service";

// nginx's convention. Only the log sees it, because the client has gone.
const CLIENT_CLOSED_REQUEST = 499 as UnofficialStatusCode;
const BODY_SHAPE_MESSAGE =
  "The body must be a JSON object with exactly whiskyName, question, installId and pro";

export interface AppDependencies {
  answerQuestion: (input: AskInput) => string;
  quotaService: QuotaService;
  logger: Logger;
  corsOrigins: CorsOrigins;
}

export function createApp({
  answerQuestion,
  quotaService,
  logger,
  corsOrigins,
}: AppDependencies): Hono {
  const app = new Hono();
  app.use(logRequests(logger), allowOrigins(corsOrigins));

  app.post(ASK_PATH, limitBodySize(), async (context) => {
    const body: unknown = await context.req.json().catch(() => null);
    const parsed = askRequestSchema.safeParse(body, {
      error: () => BODY_SHAPE_MESSAGE,
    });
    if (!parsed.success) {
      const message = parsed.error.issues[0]?.message;
      return context.json({ code: "invalid_request", message }, 400);
    }

    // Composed before the charge, so a failure here needs no refund.
    const { whiskyName, question } = parsed.data;
    const response = askResponseSchema.parse({
      answer: answerQuestion({ whiskyName, question }),
    });

    const { signal } = context.req.raw;
    switch (await quotaService.chargeRequest(parsed.data, signal)) {
      case "allowed":
        return context.json(response);
      case "exhausted":
        return context.json({ code: "quota" }, 429);
      case "unavailable":
        return context.json({ code: "unavailable" }, 503);
      case "aborted":
        return context.body(null, CLIENT_CLOSED_REQUEST);
    }
  });

  app.notFound((context) => context.json({ code: "not_found" }, 404));
  app.onError((error, context) => {
    if (context.req.raw.signal.aborted)
      return context.body(null, CLIENT_CLOSED_REQUEST);
    logger.error({ stack: getRedactedStack(error) }, "Request failed");
    return context.json({ code: "internal" }, 500);
  });
  return app;
}
