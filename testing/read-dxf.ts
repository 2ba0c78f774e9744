import Reader, { type IArcEntity, type IEntity, type ILineEntity } from 'dxf-parser';

import { advance, unitAt, type Point } from '@/lib/geometry/point';
import type { Span } from '@/lib/geometry/span';

export type ReadSpan = Span & { colour?: number };

const plain = ({ x, y }: Point): Point => ({ x, y });

function spanOf(entity: IEntity): Span {
  if (entity.type === 'LINE') {
    const [from, to] = (entity as ILineEntity).vertices.map(plain);
    return { from, to, sweep: 0 };
  }
  const { center, radius, startAngle, endAngle } = entity as IArcEntity;
  const [from, to] = [startAngle, endAngle].map((angle) => advance(center, unitAt(angle), radius));
  return { from, to, sweep: (endAngle - startAngle + 2 * Math.PI) % (2 * Math.PI) };
}

/** A DXF's entities by layer, as an independent reader finds them. */
export function readDxf(text: string): Record<string, ReadSpan[]> {
  const layers: Record<string, ReadSpan[]> = {};
  for (const entity of new Reader().parseSync(text)?.entities ?? [])
    (layers[entity.layer] ??= []).push({ ...spanOf(entity), colour: entity.colorIndex });
  return layers;
}
