import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PickedFile } from '@/lib/data/storage/devices';
import type { Place } from '@/lib/editor/state';
import type { HistoryEntry, Recipient } from '@/lib/model/history';
import type { Project } from '@/lib/model/project';

export type WizardStep = 'info' | 'pieces' | 'photos' | 'slab' | 'review';

export type HomeRoutes = { Library: undefined; Sketch: undefined; Prices: undefined; Settings: undefined };

export type Routes = {
  Home: NavigatorScreenParams<HomeRoutes> | undefined;
  Clients: undefined;
  Client: { clientId: string };
  ClientForm: { clientId?: string };
  Folder: { folder: Project['folder'] };
  NewProject: undefined;
  MoveProject: { projectId: string };
  Project: { projectId: string; step?: WizardStep };
  /** `validate` opens on the list of what is wrong, and `place` on a tool or a selection. */
  Editor: { projectId: string; pieceId: string; sketchId?: string; validate?: boolean; place?: Place };
  Stair: { projectId: string };
  Rectangles: { projectId: string };
  Splash: { projectId: string; pieceId: string; sideId: string };
  Quote: { projectId: string };
  PriceForm: { workingTypeId?: string; copyOfId?: string; material?: string };
  /** `again` sends that entry's revisions as they were. */
  Send: { projectId: string; recipient: Recipient; again?: HistoryEntry };
  SlabLayout: { projectId: string; slabPhotoId: string };
  SketchPad: { sketchId: string };
  Laser: undefined;
  /** Of one project, or else of the library. */
  Backup: { projectId?: string };
  Restore: PickedFile;
  ShopRules: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's interface
    interface RootParamList extends Routes {}
  }
}
