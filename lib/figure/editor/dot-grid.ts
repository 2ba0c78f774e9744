import { rounded, type PathMark } from '../core/marks';
import { toScreen, type Viewport } from '../core/viewport';

const LEAST_STEP = 16;
const DOT = 1.4;

/** Dots at a round number of millimetres. Each row is one dashed line, which keeps the path short. */
export function dotGrid(view: Viewport): PathMark {
  const decade = 10 ** Math.floor(Math.log10(LEAST_STEP / view.scale));
  const factor = [1, 2, 5].find((each) => each * decade * view.scale >= LEAST_STEP) ?? 10;
  const step = factor * decade * view.scale;
  const origin = toScreen(view, { x: 0, y: 0 });
  const left = rounded((origin.x % step) - step - DOT / 2);
  let d = '';
  for (let y = origin.y % step; y < view.height; y += step) d += `M${left} ${rounded(y)}H${view.width}`;
  return {
    kind: 'path',
    d,
    stroke: 'rule',
    width: DOT,
    dash: `${DOT} ${(step - DOT).toFixed(3)}`,
    opacity: 0.7,
  };
}
