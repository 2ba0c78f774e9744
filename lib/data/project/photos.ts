import { LIMITS } from '@/constants/limits';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { Photo } from '@/lib/model/photo';
import type { Project } from '@/lib/model/project';
import { readText } from '@/lib/units/text';

import { changeProject } from './change-project';
import { openProject } from './open-project';
import { saveSketch } from '../sketch/sketches';
import type { PhotoSource, PickedPhoto } from '../storage/devices';
import { dropFile, pickPhotos, storePhoto } from '../storage/files';
import { refreshLibrary } from '../storage/library';
import { overLimit } from '../storage/limits';
import { ownerOf, projectFolder } from '../storage/records';
import type { Thunk } from '../store';
import { makeSmallCopy } from './small-photos';

const changePhotos = (projectId: string, change: (photos: Photo[]) => Photo[]): Thunk<Outcome<Project>> =>
  changeProject(projectId, (project) => accept({ ...project, photos: change(project.photos) }));

/** The file is whole before the record that names it is saved. */
const attachPhoto =
  (projectId: string, picked: PickedPhoto): Thunk<Promise<Outcome<Project>>> =>
  async (dispatch, _, devices) => {
    const { files, newId, now } = devices;
    const stored = await dispatch(storePhoto(picked, projectFolder(projectId)));
    if (!stored.ok) return stored;
    const photo = { id: newId(), projectId, ...stored.value, takenAt: picked.takenAt ?? now().toISOString() };
    const changed = dispatch(changePhotos(projectId, (photos) => [...photos, photo]));
    await Promise.allSettled([changed.ok ? makeSmallCopy(devices, photo) : files.remove(photo.uri)]);
    return changed;
  };

/** One photo at a time, so that memory stays flat. A photo that fails does not stop the others. */
export const addPhotos =
  (projectId: string, source: PhotoSource): Thunk<Promise<Outcome<undefined>>> =>
  async (dispatch, getState) => {
    const room = LIMITS.photosPerProject - (getState().projects[projectId]?.photos.length ?? 0);
    if (room <= 0) return refuse(overLimit(LIMITS.photosPerProject, 'photos'));
    const picked = await dispatch(pickPhotos(source, projectFolder(projectId), room));
    if (!picked.ok) return picked;
    const reasons: string[] = [];
    for (const photo of picked.value) {
      const attached = await dispatch(attachPhoto(projectId, photo));
      if (!attached.ok) reasons.push(attached.reason);
    }
    if (reasons.length === 0) return accept(undefined);
    const count = picked.value.length;
    return refuse(
      count === 1 ? reasons[0] : `${count - reasons.length} of ${count} photos added. ${reasons[0]}`,
    );
  };

export const captionPhoto =
  (projectId: string, photoId: string, typed: string): Thunk<Outcome<Project>> =>
  (dispatch) =>
    andThen(readText(typed), (text) =>
      dispatch(
        changePhotos(projectId, (photos) =>
          photos.map((photo) => (photo.id === photoId ? { ...photo, caption: text || undefined } : photo)),
        ),
      ),
    );

export const movePhoto = (projectId: string, photoId: string, by: 1 | -1): Thunk<Outcome<Project>> =>
  changePhotos(projectId, (photos) => {
    const from = photos.findIndex(({ id }) => id === photoId);
    if (from < 0 || !photos[from + by]) return photos;
    const moved = [...photos];
    [moved[from], moved[from + by]] = [photos[from + by], photos[from]];
    return moved;
  });

export const deletePhoto = ({ projectId, id, uri }: Photo): Thunk<Promise<Outcome<Project>>> =>
  dropFile(
    uri,
    changePhotos(projectId, (photos) => photos.filter((photo) => photo.id !== id)),
  );

/** Files a photo that was taken while Android had shut the app down: in its project, or as a new sketch. */
export const recoverCameraPhoto =
  (): Thunk<Promise<void>> =>
  async (dispatch, _, { repository, photos, now }) => {
    const folder = repository.manifest.cameraFolder;
    if (!folder) return;
    repository.amendManifest({ cameraFolder: undefined });
    const picked = (await photos.recover().catch(() => [])).at(0);
    const { collection, id = '' } = ownerOf(folder) ?? {};
    if (picked && collection === 'projects') {
      if ((await dispatch(openProject(id))).ok) await dispatch(attachPhoto(id, picked));
    } else if (picked && collection === 'sketches') {
      andThen(await dispatch(storePhoto(picked, folder)), ({ uri, ...size }) =>
        dispatch(saveSketch({ id, photoUri: uri, ...size, strokes: [], createdAt: now().toISOString() })),
      );
    }
    await dispatch(refreshLibrary());
  };
