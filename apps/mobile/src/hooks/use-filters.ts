import { useStore } from "zustand";
import { useRuntime } from "@/contexts/runtime-context";
import type { Filters } from "@/stores/filter-store";

export function useFilter<Name extends keyof Filters>(
  name: Name,
): [Filters[Name], (value: Filters[Name]) => void] {
  const { filters } = useRuntime();
  const value = useStore(filters, (state) => state[name]);
  return [value, (nextValue) => filters.setState({ [name]: nextValue })];
}
