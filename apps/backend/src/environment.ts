import * as z from "zod/mini";

const PORT_MESSAGE = "PORT must be an integer from 0 to 65535";

const originSchema = z.pipe(
  z.url({
    protocol: /^https?$/,
    error: "CORS_ORIGINS must be a comma-separated list of http(s) origins",
  }),
  z.transform((url) => new URL(url).origin),
);

export const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: "DATABASE_URL must be set to a postgresql:// URL",
  }),
  PORT: z._default(
    z.pipe(
      z.coerce.number(PORT_MESSAGE),
      z
        .int(PORT_MESSAGE)
        .check(z.minimum(0, PORT_MESSAGE), z.maximum(65_535, PORT_MESSAGE)),
    ),
    8787,
  ),
  /** Unset means every interface. */
  LISTEN_HOST: z.optional(z.string()),
  CORS_ORIGINS: z.pipe(
    z.pipe(
      z._default(z.string(), ""),
      z.transform((list) => list.split(/[\s,]+/).filter(Boolean)),
    ),
    z.array(originSchema),
  ),
});

/** Treats an empty variable as unset. The error names each invalid variable, never its value. */
export function parseEnvironment<Environment>(
  schema: z.ZodMiniType<Environment>,
  variables: Record<string, string | undefined>,
): Environment {
  const parsed = schema.safeParse(
    Object.fromEntries(
      Object.entries(variables).filter(([, value]) => value?.trim()),
    ),
  );
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map((issue) => issue.message).join("; "));
}
