import type { Region } from "@valinch/catalogue/regions";

export const VIEW_BOX = { width: 52, height: 148 };

const CENTER_X = VIEW_BOX.width / 2;
const BASE_Y = VIEW_BOX.height - 1;
const NECK_HALF_WIDTH = 6;

/** In view box units. Each y is measured from the top. */
interface Proportions {
  mouthY: number;
  neckEndY: number;
  shoulderY: number;
  shoulderHalfWidth: number;
  baseHalfWidth: number;
  /** 0 gives sloping shoulders and 1 gives square ones. */
  squareness: number;
}

function createShape({
  mouthY,
  neckEndY,
  shoulderY,
  shoulderHalfWidth,
  baseHalfWidth,
  squareness,
}: Proportions) {
  const shoulderHeight = shoulderY - neckEndY;
  const upperControlY = neckEndY + shoulderHeight * (0.45 + 0.25 * squareness);
  const lowerControlY = shoulderY - shoulderHeight * (0.45 + 0.45 * squareness);
  const [neckLeft, neckRight] = [
    CENTER_X - NECK_HALF_WIDTH,
    CENTER_X + NECK_HALF_WIDTH,
  ];
  const [left, right] = [
    CENTER_X - shoulderHalfWidth,
    CENTER_X + shoulderHalfWidth,
  ];
  const [baseLeft, baseRight] = [
    CENTER_X - baseHalfWidth,
    CENTER_X + baseHalfWidth,
  ];
  return {
    outline:
      `M${neckLeft} ${mouthY}H${neckRight}V${neckEndY}` +
      `C${neckRight} ${upperControlY} ${right} ${lowerControlY} ${right} ${shoulderY}` +
      `L${baseRight} ${BASE_Y - 7}q0 7 -7 7H${baseLeft + 7}q-7 0 -7 -7L${left} ${shoulderY}` +
      `C${left} ${lowerControlY} ${neckLeft} ${upperControlY} ${neckLeft} ${neckEndY}Z`,
    highlight: `M${left + 7} ${shoulderY + 6}L${baseLeft + 7} ${BASE_Y - 14}`,
    cork: `M${neckLeft + 1} ${mouthY - 10}h10q3 0 3 3v6q0 3 -3 3h-10q-3 0 -3 -3v-6q0 -3 3 -3Z`,
    seal: `M${neckLeft + 1} ${mouthY - 10}h10q3 0 3 3v21q0 2 -2 2h-12q-2 0 -2 -2v-21q0 -3 3 -3Z`,
    sealedLevelY: neckEndY,
    fullLevelY: neckEndY + shoulderHeight * 0.5,
    emptyLevelY: BASE_Y,
  };
}

const SHAPES_BY_REGION = {
  Islay: createShape({
    mouthY: 11,
    neckEndY: 40,
    shoulderY: 70,
    shoulderHalfWidth: 22,
    baseHalfWidth: 22,
    squareness: 0.2,
  }),
  Speyside: createShape({
    mouthY: 11,
    neckEndY: 42,
    shoulderY: 66,
    shoulderHalfWidth: 21,
    baseHalfWidth: 19,
    squareness: 0.5,
  }),
  Highland: createShape({
    mouthY: 11,
    neckEndY: 38,
    shoulderY: 76,
    shoulderHalfWidth: 19,
    baseHalfWidth: 23,
    squareness: 0,
  }),
  Islands: createShape({
    mouthY: 14,
    neckEndY: 44,
    shoulderY: 72,
    shoulderHalfWidth: 24,
    baseHalfWidth: 21,
    squareness: 0.3,
  }),
  Campbeltown: createShape({
    mouthY: 18,
    neckEndY: 50,
    shoulderY: 72,
    shoulderHalfWidth: 22,
    baseHalfWidth: 22,
    squareness: 0.6,
  }),
  Japan: createShape({
    mouthY: 30,
    neckEndY: 54,
    shoulderY: 68,
    shoulderHalfWidth: 24,
    baseHalfWidth: 24,
    squareness: 0.9,
  }),
  America: createShape({
    mouthY: 16,
    neckEndY: 52,
    shoulderY: 70,
    shoulderHalfWidth: 25,
    baseHalfWidth: 22,
    squareness: 0.7,
  }),
  Ireland: createShape({
    mouthY: 28,
    neckEndY: 56,
    shoulderY: 86,
    shoulderHalfWidth: 25,
    baseHalfWidth: 23,
    squareness: 0.4,
  }),
} satisfies Record<Region, unknown>;

const shapes = new Map<string | null, ReturnType<typeof createShape>>(
  Object.entries(SHAPES_BY_REGION),
);

export function getBottleShape(region: string | null) {
  return shapes.get(region) ?? SHAPES_BY_REGION.Islay;
}
