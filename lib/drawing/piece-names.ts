import type { Project } from '@/lib/model/project';

export const USUAL_NAMES: Record<Project['kind'], string> = {
  kitchen: 'Worktop',
  staircase: 'Tread',
  window: 'Sill',
  room: 'Piece',
  other: 'Piece',
};

/** "Tread 2" and "W1" end in a serial number; "Top 600x300" does not. */
const NUMBERED = /^((?:.* )?[^\d ]*)(\d{1,6})$/;

export const numberedName = (name: string): string => (NUMBERED.test(name) ? name : `${name} 1`);

export const stemOf = (name: string): string => numberedName(name).replace(NUMBERED, '$1');

/** The name itself if it is free; otherwise its stem with the next number: Tread, Tread 2; W01, W02. */
export function freeName(name: string, taken: string[]): string {
  const stem = stemOf(name);
  const digits = numberedName(name).slice(stem.length);
  let candidate = name;
  for (let next = Number(digits) + 1; taken.includes(candidate); next++)
    candidate = stem + String(next).padStart(digits.length, '0');
  return candidate;
}
