import type { Project } from '@/lib/model/project';

const USUAL: Record<Project['kind'], string> = {
  kitchen: 'Worktop',
  staircase: 'Tread',
  window: 'Sill',
  room: 'Piece',
  other: 'Piece',
};

export const usualName = (kind: Project['kind']): string => USUAL[kind];

/** The name itself if it is free; otherwise its stem with the next number: Tread, Tread 2, Tread 3. */
export function freeName(name: string, taken: string[]): string {
  const [, stem = name, number = '1'] = /^(.*\S) (\d{1,6})$/.exec(name) ?? [];
  let candidate = name;
  for (let next = Number(number) + 1; taken.includes(candidate); next++) candidate = `${stem} ${next}`;
  return candidate;
}
