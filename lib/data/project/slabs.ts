import { accept, andThen, type Outcome } from '@/lib/model/outcome';
import type { Piece, Placement } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';
import type { SlabPhoto } from '@/lib/model/slab';
import { cutList } from '@/lib/parts/cut-list';
import type { Part } from '@/lib/parts/part';
import type { Stone } from '@/lib/parts/stone';
import { calibrationOf, type CalibrationInput } from '@/lib/slab/calibration';
import { placementOf, storedPlacement } from '@/lib/slab/layout';

import type { PhotoSource } from '../storage/devices';
import { dropFile, importPhoto } from '../storage/files';
import { projectFolder } from '../storage/records';
import type { Thunk } from '../store';
import { changeProject } from './change-project';

/** Undefined when the user cancels. */
export const addSlab =
  (projectId: string, source: PhotoSource): Thunk<Promise<Outcome<SlabPhoto | undefined>>> =>
  async (dispatch, getState, { files, newId }) => {
    const imported = await dispatch(importPhoto(source, projectFolder(projectId)));
    if (!imported.ok) return imported;
    if (!imported.value) return accept(undefined);
    const { uri, ...size } = imported.value;
    const number = (getState().projects[projectId]?.slabPhotos.at(-1)?.number ?? 0) + 1;
    const slab = { id: newId(), projectId, number, photoUri: uri, ...size };
    const changed = dispatch(
      changeProject(projectId, (project) =>
        accept({ ...project, slabPhotos: [...project.slabPhotos, slab] }),
      ),
    );
    if (!changed.ok) await Promise.allSettled([files.remove(uri)]);
    return andThen(changed, () => accept(slab));
  };

const withSlab = (project: Project, id: string, patch: Partial<SlabPhoto>): Project => ({
  ...project,
  slabPhotos: project.slabPhotos.map((slab) => (slab.id === id ? { ...slab, ...patch } : slab)),
});

export const calibrateSlab = (
  { projectId, id }: SlabPhoto,
  input: CalibrationInput,
): Thunk<Outcome<Project>> =>
  changeProject(projectId, (project) =>
    andThen(calibrationOf(input), (calibration) => accept(withSlab(project, id, calibration))),
  );

export const setSlabStone = ({ projectId, id }: SlabPhoto, stone: Stone): Thunk<Outcome<Project>> =>
  changeProject(projectId, (project) => accept(withSlab(project, id, { stone })));

function without(piece: Piece, gone: (key: string, placement: Placement) => boolean): Piece {
  const entries = Object.entries(piece.placements);
  const kept = entries.filter(([key, placement]) => !gone(key, placement));
  return kept.length === entries.length ? piece : { ...piece, placements: Object.fromEntries(kept) };
}

const withPieceOf = (
  project: Project,
  { piece: { id } }: Part,
  change: (piece: Piece) => Piece,
): Project => ({
  ...project,
  pieces: project.pieces.map((piece) => (piece.id === id ? change(piece) : piece)),
});

/** A part lies on one slab at most, so this also takes it off any other. An empty slab takes the part's stone. */
export const placePart = (part: Part, placement: Placement): Thunk<Outcome<Project>> =>
  changeProject(part.piece.projectId, (project) => {
    const placed = withPieceOf(project, part, (piece) => ({
      ...piece,
      placements: { ...piece.placements, [part.key]: storedPlacement(part, placement) },
    }));
    const inUse = cutList(project)
      .flatMap(({ parts }) => parts)
      .some((each) => placementOf(each)?.slabPhotoId === placement.slabPhotoId);
    return accept(inUse ? placed : withSlab(placed, placement.slabPhotoId, { stone: part.stone }));
  });

export const liftPart = (part: Part): Thunk<Outcome<Project>> =>
  changeProject(part.piece.projectId, (project) =>
    accept(withPieceOf(project, part, (piece) => without(piece, (key) => key === part.key))),
  );

export const deleteSlab = ({ projectId, id, photoUri }: SlabPhoto): Thunk<Promise<Outcome<Project>>> =>
  dropFile(
    photoUri,
    changeProject(projectId, (project) =>
      accept({
        ...project,
        slabPhotos: project.slabPhotos.filter((slab) => slab.id !== id),
        pieces: project.pieces.map((piece) => without(piece, (_key, { slabPhotoId }) => slabPhotoId === id)),
      }),
    ),
  );
