import type { ZodMiniType } from "zod/mini";
import { err, ok, type Result } from "./result";

/** Maps a field name to the message that the user sees beside that field. */
export type FieldErrors = Partial<Record<string, string>>;

export type ValidationResult<Value> = Result<Value, FieldErrors>;

/** Validates `input` against `schema`, and fails as well when `ruleErrors` is not empty. */
export function validateFields<Value>(
  schema: ZodMiniType<Value>,
  input: unknown,
  ruleErrors: FieldErrors = {},
): ValidationResult<Value> {
  const parsed = schema.safeParse(input);
  if (parsed.success && Object.keys(ruleErrors).length === 0)
    return ok(parsed.data);

  const fieldErrors = { ...ruleErrors };
  for (const issue of parsed.error?.issues ?? []) {
    fieldErrors[String(issue.path[0])] ??= issue.message;
  }
  return err(fieldErrors);
}
