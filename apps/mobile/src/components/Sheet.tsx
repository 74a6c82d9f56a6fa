import { useLazyModule } from "@/hooks/use-lazy-module";
import type { SheetProps } from "./gestures/DraggableSheet";
import { gesturesModule } from "./lazy-modules";

export function Sheet(props: SheetProps) {
  const gestures = useLazyModule(gesturesModule);
  return gestures && <gestures.DraggableSheet {...props} />;
}
