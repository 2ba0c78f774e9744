import type { Measure } from '@/components/measure/measure-field';
import { composeEdits, type PieceEdit } from '@/lib/drawing/edits/change';
import { radiusRange, RISE_RANGE, setBulge, setRadius, setRise } from '@/lib/drawing/edits/curve';
import { ALLOWANCE_RANGE, setAllowance, setEdge, SPLASH_RANGE } from '@/lib/drawing/edits/finishes';
import { clearSide, confirmSide, measureSide } from '@/lib/drawing/edits/measure';
import type { Feature, SolvedSide } from '@/lib/drawing/shapes';
import { isCircle, measureEverySide, POLYGON_SIDES, setPolygonSides } from '@/lib/drawing/templates';
import { around } from '@/lib/geometry/loop';
import { chordOf, radiusOf, riseOf } from '@/lib/geometry/span';
import type { Source } from '@/lib/model/fields';
import { accept, andThen } from '@/lib/model/outcome';
import { readCount } from '@/lib/units/count';

import type { Editor } from '../use-editor';
import { angleMeasures, lengthMeasure } from './measures';

export const allowanceLabel = (mm: number): string => (mm > 0 ? 'Overhang' : 'Gap');

/** An edit of this side, or of both halves of a circle. */
export const forSide = (
  { finished: { piece } }: Editor,
  side: SolvedSide,
  edit: (sideId: string) => PieceEdit,
): PieceEdit =>
  composeEdits(...(isCircle(piece) ? piece.segments : [side.segment]).map(({ id }) => edit(id)));

/** The side that Next (1) or Previous (-1) goes to. */
export const sideAfter = ({ finished }: Editor, { segment }: SolvedSide, by: number): Feature => ({
  kind: 'side',
  id: around(finished.piece.segments, segment.order, by).id,
});

function sizeMeasure(editor: Editor, side: SolvedSide): Measure {
  const { piece } = editor.finished;
  const { id, measuredMm, source } = side.segment;
  const whole = isCircle(piece) ? 'Diameter' : piece.regular ? 'Side length' : undefined;
  const onEach = (edit: (sideId: string) => PieceEdit): void =>
    void editor.act(composeEdits(...(whole ? piece.segments : [side.segment]).map((each) => edit(each.id))));
  const state = measuredMm === undefined ? 'derived' : source === 'laser' ? 'laser' : 'typed';
  const shownMm = measuredMm ?? chordOf(side);
  const measuring = (mm: number, by: Source): PieceEdit =>
    whole ? measureEverySide(mm, by) : measureSide(id, mm, by);
  return {
    ...lengthMeasure(whole ?? 'Length', shownMm, (mm, by) => editor.apply(measuring(mm, by))),
    caption: `${whole ?? `Side ${side.letter}`} · ${state}`,
    derived: measuredMm === undefined,
    spare:
      measuredMm === undefined
        ? { label: 'Confirm', onPress: () => onEach(confirmSide) }
        : { label: 'Clear', onPress: () => onEach(clearSide) },
  };
}

function arcMeasures(editor: Editor, side: SolvedSide): Measure[] {
  const { id, radiusMm, riseMm, bulge } = side.segment;
  const spare = {
    label: 'Flip',
    onPress: () => editor.act(setBulge(id, bulge === 'left' ? 'right' : 'left')),
  };
  return [
    {
      ...lengthMeasure(
        'Radius',
        radiusMm ?? radiusOf(side),
        (mm) => editor.apply(setRadius(id, mm)),
        radiusRange(side),
      ),
      derived: !radiusMm,
      spare,
    },
    {
      ...lengthMeasure('Rise', riseMm ?? riseOf(side), (mm) => editor.apply(setRise(id, mm)), RISE_RANGE),
      derived: !riseMm,
      spare,
    },
  ];
}

function curveMeasure(editor: Editor, side: SolvedSide): Measure {
  const curve = (mm: number): Promise<unknown> =>
    editor.propose(setRadius(side.segment.id, mm), 'Curve the side');
  return {
    ...lengthMeasure('Radius', undefined, (mm) => accept(curve(mm)), radiusRange(side)),
    caption: 'Curve',
    placeholder: 'None',
  };
}

function allowanceMeasure(editor: Editor, id: string, allowanceMm: number): Measure {
  const save = (mm: number): ReturnType<Editor['apply']> => {
    if (mm > 0) editor.remember(allowanceMm > 0 ? { overhangMm: mm } : { fittingGapMm: mm });
    return editor.apply(setAllowance(id, mm * Math.sign(allowanceMm)));
  };
  return {
    ...lengthMeasure(allowanceLabel(allowanceMm), Math.abs(allowanceMm), save, ALLOWANCE_RANGE),
    caption: allowanceMm > 0 ? 'Over' : 'Gap',
    spare: { label: 'Clear', onPress: () => editor.act(setAllowance(id, 0)) },
  };
}

function shapeMeasures(editor: Editor, side: SolvedSide): Measure[] {
  const { piece } = editor.finished;
  const { id, allowanceMm, measuredMm } = side.segment;
  if (isCircle(piece)) return [];
  if (side.sweep) return arcMeasures(editor, side);
  const allowance = allowanceMm ? [allowanceMeasure(editor, id, allowanceMm)] : undefined;
  if (!piece.regular) return [...angleMeasures(editor, side), ...(allowance ?? [curveMeasure(editor, side)])];
  const count: Measure = {
    label: 'Sides',
    value: String(piece.segments.length),
    unit: '',
    enter: (typed) =>
      andThen(readCount(typed, POLYGON_SIDES.least, POLYGON_SIDES.most), (sides) =>
        accept(editor.propose(setPolygonSides(sides, measuredMm ?? chordOf(side)), 'Change the polygon')),
      ),
  };
  return [count, ...(allowance ?? [])];
}

/** The fields of a side: its length first, then only what applies to it. */
export function sideMeasures(editor: Editor, side: SolvedSide): Measure[] {
  const { edge, backsplashHeightMm } = side.segment;
  const saveHeight = (splashMm: number): ReturnType<Editor['apply']> => {
    editor.remember({ splashMm });
    return editor.apply(forSide(editor, side, (id) => setEdge(id, edge, splashMm)));
  };
  const height =
    edge === 'backsplash' ? [lengthMeasure('Height', backsplashHeightMm, saveHeight, SPLASH_RANGE)] : [];
  return [sizeMeasure(editor, side), ...shapeMeasures(editor, side), ...height];
}
