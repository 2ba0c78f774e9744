import { useRef } from 'react';

import { composeEdits, type PieceEdit } from '@/lib/drawing/edits/change';

import type { Editor } from '../use-editor';

type TypedDistance = {
  noteTyped: (mm: number) => number;
  recount: (fromOtherEnd: PieceEdit, moveTo: (mm: number) => PieceEdit) => void;
};

/** Choosing an end just after typing a distance says where that distance was taken from. Otherwise nothing moves. */
export function useTypedDistance(editor: Editor, id: string): TypedDistance {
  const typed = useRef<{ id: string; mm: number }>(undefined);
  return {
    noteTyped: (mm) => {
      typed.current = { id, mm };
      return mm;
    },
    recount: (fromOtherEnd, moveTo) => {
      if (!editor.commit()) return;
      editor.act(
        typed.current?.id === id ? composeEdits(fromOtherEnd, moveTo(typed.current.mm)) : fromOtherEnd,
      );
      typed.current = undefined;
    },
  };
}
