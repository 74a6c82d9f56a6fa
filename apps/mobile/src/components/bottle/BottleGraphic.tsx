import {
  getEffectiveFillLevel,
  type EntryStatus,
} from "@valinch/collection/entry-status";
import { FULL_FILL_LEVEL } from "@valinch/collection/field-limits";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { useId } from "react";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { useColors } from "@/hooks/use-colors";
import { getBottleShape, VIEW_BOX } from "./bottle-shapes";

interface BottleGraphicProps {
  status: EntryStatus;
  height: number;
  /** From 0 to 100. Defaults to the level that `status` implies. */
  drawnLevel?: number;
  region?: string | null;
  caskType?: string | null;
}

const MIN_HEIGHT_FOR_HIGHLIGHT = 80;
const UNKNOWN_OPEN_LEVEL = 70;
const SHERRY_CASK = /sherry|oloroso|xim[eé]nez|\bpx\b|\bport\b/i;
const BOURBON_CASK = /bourbon|refill/i;
const FIXED_SIZE_STYLE = { flexShrink: 0 };

export function getDrawnLevel(
  entry: Pick<ShelfEntry, "status" | "fillLevel">,
): number {
  return (
    getEffectiveFillLevel(entry) ??
    (entry.status === "open" ? UNKNOWN_OPEN_LEVEL : 0)
  );
}

export function BottleGraphic({
  status,
  height,
  drawnLevel,
  region = null,
  caskType = null,
}: BottleGraphicProps) {
  const colors = useColors();
  const gradientId = useId();
  const shape = getBottleShape(region);
  const scale = height / VIEW_BOX.height;
  const level = drawnLevel ?? getDrawnLevel({ status, fillLevel: null });
  const isSealed = status === "owned";
  const isSherried =
    caskType !== null &&
    SHERRY_CASK.test(caskType) &&
    !BOURBON_CASK.test(caskType);
  const whisky = isSherried ? colors.sherriedWhisky : colors.whisky;
  const fullHeight =
    shape.emptyLevelY - (isSealed ? shape.sealedLevelY : shape.fullLevelY);
  const surfaceY = shape.emptyLevelY - (fullHeight * level) / FULL_FILL_LEVEL;

  return (
    <Svg
      aria-hidden
      width={Math.ceil(VIEW_BOX.width * scale)}
      height={height}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      style={FIXED_SIZE_STYLE}
    >
      {status === "wishlist" ? (
        <Path
          d={shape.outline}
          fill="none"
          stroke={colors.outline}
          strokeWidth={1 / scale}
          strokeDasharray={[3 / scale, 2.5 / scale]}
        />
      ) : (
        <>
          <Defs>
            {/* The first stop extends above `surfaceY` and paints the empty glass. */}
            <LinearGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              x1={0}
              x2={0}
              y1={surfaceY}
              y2={VIEW_BOX.height}
            >
              <Stop offset={0} stopColor={colors.surfaceVariant} />
              <Stop offset={0.005} stopColor={whisky.top} />
              <Stop offset={1} stopColor={whisky.bottom} />
            </LinearGradient>
          </Defs>
          <Path
            d={shape.outline}
            fill={`url(#${gradientId})`}
            stroke={colors.glassOutline}
            strokeWidth={1 / scale}
          />
          {height >= MIN_HEIGHT_FOR_HIGHLIGHT && (
            <Path
              d={shape.highlight}
              stroke={colors.glassHighlight}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          )}
          {status !== "finished" && (
            <Path
              d={isSealed ? shape.seal : shape.cork}
              fill={isSealed ? colors.status.owned.text : colors.cork}
            />
          )}
        </>
      )}
    </Svg>
  );
}
