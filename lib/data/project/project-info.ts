import { accept, andThen, type Outcome } from '@/lib/model/outcome';
import { KIND_NAMES, type Project } from '@/lib/model/project';
import type { OwnStone } from '@/lib/model/work';
import { readText } from '@/lib/units/text';

type Edit = (project: Project) => Outcome<Project>;

/** A project is never without a title: an empty one goes back to the name of its type. */
export const setTitle =
  (typed: string): Edit =>
  (project) =>
    andThen(readText(typed), (title) => accept({ ...project, title: title || KIND_NAMES[project.kind] }));

/** A title that the user has not changed follows the type. */
export const setKind =
  (kind: Project['kind']): Edit =>
  (project) =>
    accept({
      ...project,
      kind,
      title: project.title === KIND_NAMES[project.kind] ? KIND_NAMES[kind] : project.title,
    });

export const setFolder =
  (folder: Project['folder']): Edit =>
  (project) =>
    accept({ ...project, folder });

export const setStone =
  (stone: OwnStone): Edit =>
  (project) =>
    accept({ ...project, ...stone });

export const setSiteAddress =
  (typed: string): Edit =>
  (project) =>
    andThen(readText(typed), (text) => accept({ ...project, siteAddress: text || undefined }));
