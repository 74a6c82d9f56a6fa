import { View } from "react-native";
import { createThemedStyles } from "@/hooks/use-colors";
import { useLayoutWidth } from "@/hooks/use-layout-width";
import { useLazyModule } from "@/hooks/use-lazy-module";
import type { ChartLayout } from "@/lib/chart-layout";
import { clamp } from "@/lib/clamp";
import { AppText } from "../AppText";
import { ratingPlotModule } from "../lazy-modules";
import { ScrubArea } from "../ScrubArea";
import {
  AXIS_LABEL_WIDTH,
  PLOT_HEIGHT,
  PLOT_TOP_INSET,
  toPlotX,
} from "./plot-metrics";

interface InteractivePlotProps {
  layout: ChartLayout;
  /** The text alternative for the whole chart. */
  label: string;
  selectedIndex: number | null;
  selectedText: string;
  onSelect: (index: number) => void;
}

const TICK_LABEL_WIDTH = 80;
const PLOT_BOTTOM_INSET = 10;

function getTickAlignment(position: number) {
  if (position === 0) return "left";
  return position === 1 ? "right" : "center";
}

export function InteractivePlot({
  layout,
  label,
  selectedIndex,
  selectedText,
  onSelect,
}: InteractivePlotProps) {
  const styles = useStyles();
  const [width, handleLayout] = useLayoutWidth();
  const plot = useLazyModule(ratingPlotModule);
  const lastIndex = layout.points.length - 1;
  const selectedPoint =
    selectedIndex === null ? undefined : layout.points[selectedIndex];

  function selectNearestPoint(x: number): void {
    const distances = layout.points.map(({ position }) =>
      Math.abs(toPlotX(position, width) - x),
    );
    onSelect(distances.indexOf(Math.min(...distances)));
  }

  return (
    <View testID="rating-chart" style={styles.chart}>
      <View aria-hidden style={styles.axes}>
        {plot && width > 0 && <plot.RatingPlot layout={layout} width={width} />}
        {layout.timeTicks.map(({ label: tickLabel, position }) => (
          <AppText
            key={position}
            variant="caption"
            tone="muted"
            isCompact
            style={[
              styles.tick,
              {
                left: AXIS_LABEL_WIDTH + position * (width - TICK_LABEL_WIDTH),
                textAlign: getTickAlignment(position),
              },
            ]}
          >
            {width > 0 && tickLabel}
          </AppText>
        ))}
      </View>
      <ScrubArea
        label={label}
        value={selectedIndex ?? lastIndex}
        maxValue={lastIndex}
        valueText={selectedText}
        onScrub={selectNearestPoint}
        onScrubEnd={selectNearestPoint}
        onStep={(stepCount) =>
          onSelect(
            selectedIndex === null
              ? lastIndex
              : clamp(selectedIndex + stepCount, 0, lastIndex),
          )
        }
        onLayout={handleLayout}
        style={styles.plot}
      >
        {selectedPoint && (
          <View
            style={[
              styles.cursor,
              { left: toPlotX(selectedPoint.position, width) - 1 },
            ]}
          />
        )}
      </ScrubArea>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { paddingBottom: 18 },
  axes: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
  tick: { position: "absolute", bottom: 0, width: TICK_LABEL_WIDTH },
  plot: {
    height: PLOT_TOP_INSET + PLOT_HEIGHT + PLOT_BOTTOM_INSET,
    marginLeft: AXIS_LABEL_WIDTH,
  },
  cursor: {
    position: "absolute",
    top: PLOT_TOP_INSET,
    width: 2,
    height: PLOT_HEIGHT,
    backgroundColor: colors.whisky.top,
  },
}));
