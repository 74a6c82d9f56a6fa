import {
  buildRatingSeries,
  getAverageRating,
  type RatingPoint,
} from "@valinch/collection/ratings";
import type { Tasting } from "@valinch/collection/tasting";
import { formatCount } from "@valinch/text/format-count";
import { useMemo, useState } from "react";
import { layOutChart } from "@/lib/chart-layout";
import { formatDate } from "@/lib/format-date";
import { joinFacts } from "@/lib/format-entry";
import { AppText } from "../AppText";
import { Panel } from "../Panel";
import { InteractivePlot } from "./InteractivePlot";

interface RatingChartProps {
  title: string;
  /** Must not be empty. */
  tastings: readonly Tasting[];
  getBottleName?: (tasting: Tasting) => string | undefined;
}

function formatDateRange({ firstDate, lastDate }: RatingPoint): string {
  return firstDate === lastDate
    ? formatDate(firstDate)
    : `${formatDate(firstDate)} to ${formatDate(lastDate)}`;
}

function describeEndpoints(points: readonly RatingPoint[]): string {
  const endpoints = points.filter(
    (_, index) => index === 0 || index === points.length - 1,
  );
  return endpoints
    .map((point) => `${point.averageRating} (${formatDateRange(point)})`)
    .join(" to ");
}

export function RatingChart({
  title,
  tastings,
  getBottleName,
}: RatingChartProps) {
  const layout = useMemo(
    () => layOutChart(buildRatingSeries(tastings)),
    [tastings],
  );
  const averageRating = useMemo(() => getAverageRating(tastings), [tastings]);
  const [lastSelectedPoint, setLastSelectedPoint] = useState<RatingPoint>();
  const selectedPoint = layout.points.find(
    (point) => point === lastSelectedPoint,
  );

  function describePoint(point: RatingPoint): string {
    if (point.tastingCount > 1)
      return joinFacts([
        formatDateRange(point),
        `${formatCount(point.tastingCount, "tasting")}, average ${point.averageRating}`,
      ]);
    const tasting = tastings.find(
      ({ tastedOn }) => tastedOn === point.firstDate,
    );
    return joinFacts([
      formatDateRange(point),
      tasting && getBottleName?.(tasting),
      `rated ${point.averageRating}`,
    ]);
  }

  const selectedText = selectedPoint && describePoint(selectedPoint);
  return (
    <Panel title={title} summary={`Average ${averageRating}`}>
      <InteractivePlot
        layout={layout}
        label={`${title}, ${formatCount(tastings.length, "tasting")}: ${describeEndpoints(layout.points)}`}
        selectedIndex={
          selectedPoint ? layout.points.indexOf(selectedPoint) : null
        }
        selectedText={selectedText ?? "No point selected"}
        onSelect={(index) => setLastSelectedPoint(layout.points[index])}
      />
      {selectedText !== undefined && (
        <AppText variant="secondaryMedium" isCentered>
          {selectedText}
        </AppText>
      )}
    </Panel>
  );
}
