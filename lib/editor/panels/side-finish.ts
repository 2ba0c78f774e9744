import { setEdge, SPLASH_RANGE } from '@/lib/drawing/edits/finishes';
import { DROP_RANGE, setDrop, setProfile, setSideExtras } from '@/lib/drawing/edits/side-work';
import type { SolvedSide } from '@/lib/drawing/shapes';

import type { Chips, Editor, EditorField, EditorStep, Work } from '../state';
import { edit, openSplash, propose, remember, set } from '../steps';
import { chain, lengthField } from '../typing';
import { choices, editEach, editSide } from './controls';

const EDGES = { Plain: 'plain', Polished: 'polished', '45° mitre': 'mitre45', Splash: 'backsplash' } as const;

/** An upstand is the same from job to job. Anything higher was measured for its own wall, and is not offered again. */
const HIGHEST_UPSTAND_MM = 200;

/** The one figure that a side's finish asks for, if it asks for one. */
export function finishFields({
  segment: { id, edge, backsplashHeightMm, dropMm },
}: SolvedSide): EditorField[] {
  const saveHeight = (splashMm: number): EditorStep =>
    chain(
      editSide(id, (sideId) => setEdge(sideId, edge, splashMm)),
      remember(splashMm <= HIGHEST_UPSTAND_MM ? { splashMm } : {}),
    );
  if (edge === 'backsplash') return [lengthField('Height', backsplashHeightMm, saveHeight, SPLASH_RANGE)];
  if (edge !== 'mitre45') return [];
  const saveDrop = (mm: number): EditorStep => editSide(id, (sideId) => setDrop(sideId, mm));
  const spare = dropMm ? { label: 'Clear', run: saveDrop(0) } : undefined;
  return [{ ...lengthField('Drop', dropMm, saveDrop, DROP_RANGE), placeholder: 'None', spare }];
}

/** A chosen finish that has details opens them at a second tap. Another finish asks before it clears them. */
export function finishChips(
  { lastUsed }: Editor,
  { segment: { id, edge, profile, dropMm, backsplashHeightMm = lastUsed.splashMm } }: SolvedSide,
): Chips {
  const detailed = profile || dropMm || backsplashHeightMm !== lastUsed.splashMm;
  const make: typeof edit = detailed ? (change) => propose(change, 'Change the edge') : edit;
  const { label, options } = choices('Edge', EDGES, edge, (chosen) =>
    editSide(id, (sideId) => setEdge(sideId, chosen, lastUsed.splashMm), make),
  );
  const run = edge === 'polished' ? set({ sheet: 'work' }) : edge === 'backsplash' && openSplash(id);
  return {
    label,
    options: options.map((chip) => (chip.on && run ? { ...chip, opens: true, run } : chip)),
  };
}

export function sideWork({ cut }: Editor, { segment: { id, edge, profile, extras } }: SolvedSide): Work {
  const work: Work = {
    alongSide: true,
    extras,
    setExtras: (names) => editSide(id, (sideId) => setSideExtras(sideId, names)),
  };
  if (edge !== 'polished') return work;
  const others = cut.notched.references
    .map(({ segment }) => segment)
    .filter((other) => other.edge === 'polished' && other.id !== id);
  return {
    ...work,
    profile: {
      name: profile,
      choose: (name) => editSide(id, (sideId) => setProfile(sideId, name)),
      copyToOthers: others.length > 0 ? editEach(others, (sideId) => setProfile(sideId, profile)) : undefined,
    },
  };
}
