import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { useQuestions } from '@/components/sheets/questions';
import type { AppState } from '@/lib/data/store';
import { numbersOf } from '@/lib/figure/labels/wording';
import type { Piece } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';
import { cutList } from '@/lib/parts/cut-list';
import { cutPiece } from '@/lib/parts/cut-piece';
import { displacedParts } from '@/lib/slab/layout';

/** Says so when a change to a piece takes its parts off their slab, whichever screen made the change. */
export function SlabWatch(): null {
  const store = useStore<AppState>();
  const { ask } = useQuestions();
  useEffect(() => {
    // A piece at fault has no parts to go by, so it is compared with this once it is sound again.
    const lastSound = new Map<string, Piece>();
    const compare = (before: Project, after: Project): void => {
      for (const cut of cutList(after)) {
        const { id, name, placements, mirrored } = cut.piece;
        const was = lastSound.get(id) ?? before.pieces.find((piece) => piece.id === id);
        if (!was || was === cut.piece || Object.keys(placements).length === 0) continue;
        lastSound.set(id, was);
        if (cut.faults.length > 0) continue;
        lastSound.delete(id);
        const parts = displacedParts(cutPiece(was, before), cut);
        if (parts.length === 0) continue;
        const cause =
          mirrored === was.mirrored
            ? 'is now cut into other parts'
            : 'is mirrored, and a part cannot lie face down';
        const message = `${name} ${cause}. Lay ${numbersOf(parts)} again on the Slab step.`;
        void ask({ title: 'Taken off the slab', message, answers: [{ label: 'OK', value: true }] });
      }
    };
    let { projects } = store.getState();
    return store.subscribe(() => {
      const earlier = projects;
      projects = store.getState().projects;
      for (const [id, after] of Object.entries(projects)) {
        const before = earlier[id];
        if (before && after?.slabPhotos.length && after.pieces !== before.pieces) compare(before, after);
      }
    });
  }, [store, ask]);
  return null;
}
