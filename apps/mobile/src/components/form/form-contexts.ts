import { createFormHookContexts, useStore } from "@tanstack/react-form";
import { createContext } from "react";
import type { TextInput } from "react-native";

export const { fieldContext, formContext, useFieldContext } =
  createFormHookContexts();

/** A form's mounted text inputs by field name, for moving the focus to the first invalid one. */
export const InputRegistryContext = createContext<Map<
  string,
  TextInput | null
> | null>(null);

export function useBoundField<Value>() {
  const field = useFieldContext<Value>();
  const value = useStore(field.store, (state) => state.value);
  const error: string | undefined = useStore(
    field.store,
    (state) => state.meta.errors[0],
  );
  return { name: field.name, value, error, setValue: field.handleChange };
}
