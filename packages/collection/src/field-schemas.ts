import { formatInteger } from "@valinch/text/format-count";
import * as z from "zod/mini";

export const idSchema = z.string().check(z.minLength(1), z.maxLength(64));
export const timestampSchema = z.iso.datetime();

export function createDateSchema(label: string) {
  return z.iso.date(`${label} must be a real date`);
}

export function createTextSchema(label: string, maxLength: number) {
  return z
    .string()
    .check(
      z.maxLength(
        maxLength,
        `${label} must be ${formatInteger(maxLength)} characters or fewer`,
      ),
    );
}

export function createRangeSchema(
  label: string,
  minimum: number,
  maximum: number,
) {
  const message = `${label} must be between ${formatInteger(minimum)} and ${formatInteger(maximum)}`;
  return z
    .number(`${label} must be a number`)
    .check(z.minimum(minimum, message), z.maximum(maximum, message));
}

export function createIntegerRangeSchema(
  label: string,
  minimum: number,
  maximum: number,
) {
  return createRangeSchema(label, minimum, maximum).check(
    z.multipleOf(1, `${label} must be a whole number`),
  );
}
