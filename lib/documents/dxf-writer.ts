import { boxOfPoints, type Box } from '@/lib/geometry/box';
import { advance, bearing, toDegrees, unitAt, type Point } from '@/lib/geometry/point';
import { centreOf, radiusOf, type Span } from '@/lib/geometry/span';

/** Colours are AutoCAD's index. A span with none takes its layer's. */
export type DxfLayer = { name: string; colour: number; spans: (Span & { colour?: number })[] };

const QUARTER = Math.PI / 2;
const LAYER_NAME = /^[A-Z0-9_-]{1,30}$/;

/** Built from whole numbers, which is several times quicker than `toFixed` and never gives `-0` or an exponent. */
function decimal(value: number, unit: number): string {
  const scaled = Math.round(Math.abs(value) * unit);
  if (!Number.isSafeInteger(scaled)) throw new RangeError(`${value} cannot be written in a DXF.`);
  const whole = Math.floor(scaled / unit);
  const fraction = String(unit + scaled - whole * unit).slice(1);
  return `${value < 0 && scaled > 0 ? '-' : ''}${whole}.${fraction}`;
}

// With 8 and 10 decimals an arc's ends meet their neighbours within a millionth of a millimetre, up to R 1 km.
const length = (mm: number): string => decimal(mm, 1e8);

function angle(radians: number): string {
  const text = decimal((toDegrees(radians) + 360) % 360, 1e10);
  return text.startsWith('360') ? decimal(0, 1e10) : text;
}

const first = ({ x, y }: Point): string => `10\r\n${length(x)}\r\n20\r\n${length(y)}\r\n30\r\n0.0\r\n`;
const second = ({ x, y }: Point): string => `11\r\n${length(x)}\r\n21\r\n${length(y)}\r\n31\r\n0.0\r\n`;

/** `reached` gathers the points that bound the drawing, an arc's bulge included, from what is worked out anyway. */
function entity(span: DxfLayer['spans'][number], layer: string, reached: Point[]): string {
  const common = span.colour ? `8\r\n${layer}\r\n62\r\n${span.colour}\r\n` : `8\r\n${layer}\r\n`;
  reached.push(span.from, span.to);
  if (span.sweep === 0) return `0\r\nLINE\r\n${common}${first(span.from)}${second(span.to)}`;
  const [centre, radius] = [centreOf(span), radiusOf(span)];
  // A DXF arc always runs anticlockwise.
  const from = bearing(centre, span.sweep > 0 ? span.from : span.to);
  const to = from + Math.abs(span.sweep);
  const [start, end] = [angle(from), angle(to)];
  if (start === end) throw new RangeError('An arc with no length cannot be written in a DXF.');
  for (let quarter = Math.ceil(from / QUARTER); quarter * QUARTER < to; quarter++)
    reached.push(advance(centre, unitAt(quarter * QUARTER), radius));
  return `0\r\nARC\r\n${common}${first(centre)}40\r\n${length(radius)}\r\n50\r\n${start}\r\n51\r\n${end}\r\n`;
}

/** Group codes and values that hold no spaces, written `code value code value…`. */
const pairs = (text: string): string => `${text.replaceAll(' ', '\r\n')}\r\n`;
const section = (name: string, content: string): string =>
  pairs(`0 SECTION 2 ${name}`) + content + pairs('0 ENDSEC');

function header(box: Box): string {
  return (
    pairs('9 $ACADVER 1 AC1009 9 $DWGCODEPAGE 3 ANSI_1252 9 $INSUNITS 70 4 9 $MEASUREMENT 70 1') +
    pairs('9 $EXTMIN') +
    first({ x: box.minX, y: box.minY }) +
    pairs('9 $EXTMAX') +
    first({ x: box.maxX, y: box.maxY })
  );
}

function tables(layers: readonly DxfLayer[]): string {
  const listed = [{ name: '0', colour: 7 }, ...layers].map(({ name, colour }) => {
    if (!LAYER_NAME.test(name)) throw new RangeError(`“${name}” cannot name a DXF layer.`);
    return pairs(`0 LAYER 2 ${name} 70 0 62 ${colour} 6 CONTINUOUS`);
  });
  return (
    pairs('0 TABLE 2 LTYPE 70 1 0 LTYPE 2 CONTINUOUS 70 0 3 Solid 72 65 73 0 40 0.0 0 ENDTAB') +
    pairs(`0 TABLE 2 LAYER 70 ${listed.length}`) +
    listed.join('') +
    pairs('0 ENDTAB')
  );
}

/** R12 ASCII in millimetres, lines and arcs only. Throws on a number or a name that a reader could not take. */
export function writeDxf(layers: readonly DxfLayer[]): string {
  const reached: Point[] = [];
  const entities = layers.map(({ name, spans }) => spans.map((span) => entity(span, name, reached)).join(''));
  return (
    section('HEADER', header(boxOfPoints(reached))) +
    section('TABLES', tables(layers)) +
    section('ENTITIES', entities.join('')) +
    pairs('0 EOF')
  );
}
