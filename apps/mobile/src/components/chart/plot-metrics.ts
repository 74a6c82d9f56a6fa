export const AXIS_LABEL_WIDTH = 28;
export const PLOT_HEIGHT = 96;
/** The space that the chart library leaves above its top rule. */
export const PLOT_TOP_INSET = 10;
/** Keeps the first and last markers inside the plot. */
export const PLOT_SIDE_INSET = 8;

export function toPlotX(position: number, plotWidth: number): number {
  return PLOT_SIDE_INSET + position * (plotWidth - 2 * PLOT_SIDE_INSET);
}
