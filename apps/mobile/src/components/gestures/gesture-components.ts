// Everything that needs Reanimated or Gesture Handler, as one lazily loaded module.
export { DraggableSheet } from "./DraggableSheet";
export { ScrubGestures } from "./ScrubGestures";
export { SwipeActions } from "./SwipeActions";
