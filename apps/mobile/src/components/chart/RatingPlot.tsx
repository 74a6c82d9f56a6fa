import { LineChart } from "react-native-gifted-charts";
import { useColors } from "@/hooks/use-colors";
import type { ChartLayout } from "@/lib/chart-layout";
import { TYPOGRAPHY } from "@/lib/theme/tokens";
import { AXIS_LABEL_WIDTH, PLOT_HEIGHT, toPlotX } from "./plot-metrics";

const MAX_POINTS_WITH_LARGE_MARKERS = 20;

export function RatingPlot({
  layout: { points, ratingAxis },
  width,
}: {
  layout: ChartLayout;
  width: number;
}) {
  const colors = useColors();
  const data = points.map(({ averageRating, position }, index) => ({
    value: averageRating - ratingAxis.minimum,
    // The library has no time scale: `spacing` is the distance to the next point.
    spacing:
      toPlotX(points[index + 1]?.position ?? position, width) -
      toPlotX(position, width),
  }));
  const firstX = toPlotX(points[0]?.position ?? 0, width);
  const lastX = toPlotX(points.at(-1)?.position ?? 1, width);

  return (
    <LineChart
      data={data}
      width={width}
      height={PLOT_HEIGHT}
      initialSpacing={firstX}
      // The shaded area ignores per-point spacing, and ends where this mean spacing puts it.
      spacing={(lastX - firstX) / Math.max(1, points.length - 1)}
      endSpacing={width - lastX}
      maxValue={ratingAxis.maximum - ratingAxis.minimum}
      disableScroll
      noOfSections={ratingAxis.ticks.length - 1}
      yAxisLabelTexts={ratingAxis.ticks.map(String).reverse()}
      yAxisLabelWidth={AXIS_LABEL_WIDTH}
      yAxisTextStyle={{ ...TYPOGRAPHY.caption, color: colors.onSurfaceVariant }}
      allowFontScaling={false}
      rulesType="solid"
      rulesLength={width}
      rulesColor={colors.outlineVariant}
      xAxisLength={width}
      yAxisThickness={0}
      xAxisColor={colors.outlineVariant}
      areaChart
      color={colors.primary}
      thickness={2}
      startFillColor={colors.whisky.top}
      endFillColor={colors.whisky.top}
      startOpacity={0.3}
      endOpacity={0.06}
      dataPointsColor={colors.primary}
      dataPointsRadius={points.length > MAX_POINTS_WITH_LARGE_MARKERS ? 2 : 3.5}
    />
  );
}
