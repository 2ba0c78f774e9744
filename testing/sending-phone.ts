import { strFromU8 } from 'fflate';

import { editPiece } from '@/lib/data/project/pieces';
import { readHistory } from '@/lib/data/sending/history';
import { createPacker } from '@/lib/data/sending/packer';
import { rememberAddress, sendPackage, type Order } from '@/lib/data/sending/send-package';
import { openRecord, refreshLibrary } from '@/lib/data/storage/library';
import { measureSide } from '@/lib/drawing/edits/measure';
import type { HistoryEntry } from '@/lib/model/history';
import type { Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';

import { must, readJob } from './jobs';
import { Phone } from './phone';
import { replayJob } from './replay-job';

export const CLIENT_ADDRESS = 'rossi@example.com';

/** What reached another app, read at that moment. */
type Departure = { to?: string; message: string; files: Record<string, string> };

/** A phone with one priced rectangle, which remembers through restarts all that ever left it. */
export class SendingPhone extends Phone {
  readonly left: Departure[] = [];
  mailResult: 'sent' | 'not-sent' = 'sent';
  projectId = '';

  constructor() {
    super();
    const { files } = this.devices;
    const read = (uri: string): [string, string] => [
      uri.slice(uri.lastIndexOf('_') + 1),
      strFromU8(files.items.get(uri.replace(files.root, '')) as Uint8Array),
    ];
    Object.assign(this.devices, {
      composeMail: async (mail: { to: string; subject: string; body: string; attachments: string[] }) => {
        const message = `${mail.subject}\n${mail.body}`;
        this.left.push({ to: mail.to, message, files: Object.fromEntries(mail.attachments.map(read)) });
        return this.mailResult;
      },
      shareFile: async ({ uri }: { uri: string }) =>
        void this.left.push({ message: '', files: Object.fromEntries([read(uri)]) }),
    });
  }

  get project(): Project {
    return this.store.getState().projects[this.projectId] as Project;
  }

  async enterJob(): Promise<this> {
    await this.start();
    this.projectId = must(replayJob(this.dispatch, readJob('core-rectangle'), 'Rossi'));
    const client = must(await this.dispatch(openRecord('clients', this.project.clientId)));
    must(this.dispatch(rememberAddress(client, 'client', CLIENT_ADDRESS)));
    must(this.dispatch(rememberAddress(client, 'production', 'saw@example.com')));
    this.setLength(3000);
    await this.dispatch(refreshLibrary());
    return this.restart();
  }

  async restart(): Promise<this> {
    await this.start();
    const { clientId } = must(await this.dispatch(openRecord('projects', this.projectId)));
    must(await this.dispatch(openRecord('clients', clientId)));
    return this;
  }

  setLength(mm: number): void {
    const [{ id, segments }] = this.project.pieces;
    must(this.dispatch(editPiece(this.projectId, id, measureSide(segments[0].id, mm))));
  }

  send(order: Omit<Order, 'projectId'>): Promise<Outcome<boolean>> {
    const yes = async (): Promise<boolean> => true;
    const packer = this.dispatch(createPacker(() => {}));
    return this.dispatch(
      sendPackage(packer, { ...order, projectId: this.projectId }, { goAhead: yes, wasSent: yes }),
    );
  }

  async history(): Promise<HistoryEntry[]> {
    return must(await this.dispatch(readHistory(this.project)));
  }
}
