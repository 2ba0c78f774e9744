import { boxOfPoints, heightOf, widthOf, type Box } from '@/lib/geometry/box';
import type { Point } from '@/lib/geometry/point';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { CalibratedSlab, Calibration } from '@/lib/model/slab';
import { checkLength } from '@/lib/units/length';

export type CalibrationInput = Omit<Calibration, 'pxPerMm'>;

const LEAST_APART_PX = 50;
const MOST_SCALE_DIFFERENCE = 0.03;

export function checkCorners(corner1: Point, corner2: Point): Outcome<undefined> {
  const box = boxOfPoints([corner1, corner2]);
  return Math.min(widthOf(box), heightOf(box)) >= LEAST_APART_PX
    ? accept(undefined)
    : refuse(`Tap two opposite corners, at least ${LEAST_APART_PX} px apart both across and down.`);
}

/** Pixels to the millimetre along each axis, such that the slab's corners land on the taps. */
function scalesOf({ corner1, corner2, widthMm, heightMm }: CalibrationInput): Point {
  const box = boxOfPoints([corner1, corner2]);
  return { x: widthOf(box) / widthMm, y: heightOf(box) / heightMm };
}

export const calibrationOf = (input: CalibrationInput): Outcome<Calibration> =>
  andThen(checkCorners(input.corner1, input.corner2), () =>
    andThen(checkLength(input.widthMm), () =>
      andThen(checkLength(input.heightMm), () => {
        const { x, y } = scalesOf(input);
        return accept({ ...input, pxPerMm: (x + y) / 2 });
      }),
    ),
  );

function stretchOf(input: CalibrationInput): number {
  const { x, y } = scalesOf(input);
  return Math.max(x / y, y / x) - 1;
}

/** With width and height the other way round, if that fits the photo far better, as for a slab that stands upright. */
export function swappedSize({
  corner1,
  corner2,
  widthMm,
  heightMm,
}: CalibrationInput): CalibrationInput | undefined {
  const swapped = { corner1, corner2, widthMm: heightMm, heightMm: widthMm };
  return stretchOf(swapped) < stretchOf({ ...swapped, widthMm, heightMm }) / 2 ? swapped : undefined;
}

/** Unequal scales mean a photo taken at an angle, or a mistyped size. */
export function scaleDoubt(input: CalibrationInput): string | undefined {
  const difference = stretchOf(input);
  if (difference <= MOST_SCALE_DIFFERENCE + 1e-9) return undefined;
  const percent = Math.round(difference * 1000) / 10;
  const advice = swappedSize(input)
    ? 'Are the width and height the wrong way round?'
    : 'Check the corners and the size, or take the photo square on.';
  return `The scales across and down differ by ${percent}%. ${advice}`;
}

/** Where the whole photo lies, in millimetres from the slab's lower left corner with y up. */
export function photoExtent(slab: CalibratedSlab): Box {
  const scales = scalesOf(slab);
  const { minX: left, maxY: bottom } = boxOfPoints([slab.corner1, slab.corner2]);
  return {
    minX: -left / scales.x,
    maxX: (slab.widthPx - left) / scales.x,
    minY: (bottom - slab.heightPx) / scales.y,
    maxY: bottom / scales.y,
  };
}
