import { minus, plus, type Point } from '@/lib/geometry/point';

/** The only steps that a PDF has: move, line, cubic curve and close. */
type Step = { op: 'm' | 'l' | 'c' | 'h'; points: Point[] };

/** A circular arc as curves of a quarter turn at most. */
function arcSteps(from: Point, to: Point, wanted: number, large: boolean, clockwise: boolean): Step[] {
  const chord = minus(to, from);
  const length = Math.hypot(chord.x, chord.y);
  if (length === 0 || wanted === 0) return [{ op: 'l', points: [to] }];
  const radius = Math.max(wanted, length / 2);
  const small = 2 * Math.asin(length / 2 / radius);
  const sweep = (large ? 2 * Math.PI - small : small) * (clockwise ? 1 : -1);
  const count = Math.ceil(Math.abs(sweep) / (Math.PI / 2));
  const turn = sweep / count;
  const [stride, handle] = [2 * Math.sin(turn / 2), (4 / 3) * Math.tan(turn / 4)].map(
    (part) => radius * Math.abs(part),
  );
  const towards = (start: Point, heading: number, far: number): Point =>
    plus(start, { x: far * Math.cos(heading), y: far * Math.sin(heading) });

  let at = from;
  return Array.from({ length: count }, (_, index) => {
    const [start, heading] = [at, Math.atan2(chord.y, chord.x) - sweep / 2 + index * turn];
    at = towards(start, heading + turn / 2, stride);
    return { op: 'c', points: [towards(start, heading, handle), towards(at, heading + turn, -handle), at] };
  });
}

/** SVG path data as the figures write it: lines and circular arcs, each with its own letter. */
export function stepsOf(d: string): Step[] {
  const steps: Step[] = [];
  let at: Point = { x: 0, y: 0 };
  let start = at;
  for (const [, letter, written] of d.matchAll(/([a-df-z])([^a-df-z]*)/gi)) {
    const numbers = written
      .trim()
      .split(/[\s,]+/)
      .map(Number);
    const command = letter.toUpperCase();
    const origin = letter === command ? { x: 0, y: 0 } : at;
    const [x, y] = numbers.slice(-2);
    const from = at;
    if (command === 'Z') at = start;
    else if (command === 'H') at = { x: origin.x + x, y: at.y };
    else if (command === 'V') at = { x: at.x, y: origin.y + x };
    else if ('MLA'.includes(command)) at = plus(origin, { x, y });
    else throw new Error(`A path with ${letter} cannot be printed.`);

    if (command === 'M') start = at;
    if (command === 'A') steps.push(...arcSteps(from, at, numbers[0], numbers[3] === 1, numbers[4] === 1));
    else if (command === 'Z') steps.push({ op: 'h', points: [] });
    else steps.push({ op: command === 'M' ? 'm' : 'l', points: [at] });
  }
  return steps;
}
