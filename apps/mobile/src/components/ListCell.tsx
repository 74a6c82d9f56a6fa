import type { ComponentType } from "react";

/** Phones use FlashList's own cell. */
export const ListCell: ComponentType | undefined = undefined;
