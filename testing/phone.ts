import { changeProject } from '@/lib/data/project/change-project';
import { addPhotos } from '@/lib/data/project/photos';
import { addPiece } from '@/lib/data/project/pieces';
import { setTitle } from '@/lib/data/project/project-info';
import { createProject } from '@/lib/data/project/projects';
import type { SendingDevices } from '@/lib/data/sending/devices';
import { fileSketch, startSketch, type Filing } from '@/lib/data/sketch/sketching';
import type { AppStore } from '@/lib/data/store';

import { fakeStorageDevices } from './fake-storage';
import { countingIds } from './ids';
import { must } from './jobs';
import { startTestStore } from './test-store';

/** One phone, on which the app can be started again and again. */
export class Phone {
  readonly devices = fakeStorageDevices();
  private minutes = 0;
  store!: AppStore;

  constructor(private readonly newId = countingIds()) {}

  get dispatch(): AppStore['dispatch'] {
    return this.store.dispatch;
  }

  /** Whatever the last run still had under way never lands. */
  async start(writesLeft = Infinity): Promise<this> {
    const { disk, storage, files } = this.devices;
    disk.writesLeft = 0;
    await new Promise(setImmediate);
    disk.writesLeft = writesLeft;
    storage.restart();
    const now = (): Date => new Date(Date.UTC(2027, 0, 6, 9, this.minutes++));
    const writeInParts: SendingDevices['writeInParts'] = async (path, fill) => {
      const parts: Uint8Array[] = [];
      await fill((part) => parts.push(part));
      await files.write(path, Buffer.concat(parts));
    };
    this.store = await startTestStore({ writeInParts, ...this.devices, newId: this.newId, now });
    return this;
  }

  /** A project with a piece and a photo. */
  async addProject(clientId: string, title: string): Promise<string> {
    const { id } = must(this.dispatch(createProject(clientId)));
    must(this.dispatch(changeProject(id, setTitle(title))));
    must(this.dispatch(addPiece(id, 'rectangle')));
    must(await this.dispatch(addPhotos(id, 'library')));
    return id;
  }

  async addSketch(filing: Filing): Promise<string> {
    const id = must(await this.dispatch(startSketch('library')))?.id ?? '';
    must(this.dispatch(fileSketch(id, filing)));
    return id;
  }
}
