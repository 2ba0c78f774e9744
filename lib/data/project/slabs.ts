import { accept, andThen, type Outcome } from '@/lib/model/outcome';
import type { Piece, Placement } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';
import type { SlabPhoto } from '@/lib/model/slab';
import type { Part } from '@/lib/parts/part';
import { calibrationOf, type Survey } from '@/lib/slab/calibration';

import type { PhotoSource } from '../storage/devices';
import { dropFile, importPhoto } from '../storage/files';
import { projectFolder } from '../storage/records';
import type { Thunk } from '../store';
import { changeProject } from './change-project';

/** Undefined when the user cancels. */
export const addSlab =
  (projectId: string, source: PhotoSource): Thunk<Promise<Outcome<SlabPhoto | undefined>>> =>
  async (dispatch, _, { files, newId }) => {
    const imported = await dispatch(importPhoto(source, projectFolder(projectId)));
    if (!imported.ok) return imported;
    if (!imported.value) return accept(undefined);
    const { uri, ...size } = imported.value;
    const slab = { id: newId(), projectId, photoUri: uri, ...size };
    const changed = dispatch(
      changeProject(projectId, (project) =>
        accept({ ...project, slabPhotos: [...project.slabPhotos, slab] }),
      ),
    );
    if (!changed.ok) await Promise.allSettled([files.remove(uri)]);
    return andThen(changed, () => accept(slab));
  };

export const calibrateSlab = ({ projectId, id }: SlabPhoto, survey: Survey): Thunk<Outcome<Project>> =>
  changeProject(projectId, (project) =>
    andThen(calibrationOf(survey), (calibration) =>
      accept({
        ...project,
        slabPhotos: project.slabPhotos.map((slab) => (slab.id === id ? { ...slab, ...calibration } : slab)),
      }),
    ),
  );

function without(piece: Piece, gone: (key: string, placement: Placement) => boolean): Piece {
  const entries = Object.entries(piece.placements);
  const kept = entries.filter(([key, placement]) => !gone(key, placement));
  return kept.length === entries.length ? piece : { ...piece, placements: Object.fromEntries(kept) };
}

const changePieceOf = (
  { piece: { id, projectId } }: Part,
  change: (piece: Piece) => Piece,
): Thunk<Outcome<Project>> =>
  changeProject(projectId, (project) =>
    accept({ ...project, pieces: project.pieces.map((piece) => (piece.id === id ? change(piece) : piece)) }),
  );

/** A part lies on one slab at most, so this also takes it off any other. */
export const placePart = (part: Part, placement: Placement): Thunk<Outcome<Project>> =>
  changePieceOf(part, (piece) => {
    const rotationDeg = ((placement.rotationDeg % 360) + 360) % 360;
    return { ...piece, placements: { ...piece.placements, [part.key]: { ...placement, rotationDeg } } };
  });

export const liftPart = (part: Part): Thunk<Outcome<Project>> =>
  changePieceOf(part, (piece) => without(piece, (key) => key === part.key));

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
