import { useState, type ReactNode } from 'react';

import { useAppDispatch } from '@/components/records/store-hooks';
import { useQuestions } from '@/components/sheets/questions';
import { createPacker, type Packer } from '@/lib/data/sending/packer';
import { sendPackage, type Order, type SendQuestions } from '@/lib/data/sending/send-package';
import type { Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';

import { ConcernsSheet, type OpenQuestion } from './concerns-sheet';

export type Sender = {
  packer: Packer;
  /** What is being made now. */
  progress?: string;
  send: (order: Omit<Order, 'projectId'>) => Promise<Outcome<boolean>>;
  /** Shares one item's files, for production unless the order says, and shows why not if they are refused. */
  exportFiles: (order: Pick<Order, 'items'> & Partial<Order>) => void;
  /** The one question, while it is open. Place it after the page. */
  question: ReactNode;
};

/** The one way by which a project's drawings and quote leave a screen. */
export function useSender(project: Project): Sender {
  const dispatch = useAppDispatch();
  const { ask, report } = useQuestions();
  const [step, setStep] = useState<string>();
  const [packer] = useState(() => dispatch(createPacker(setStep)));
  const [open, setOpen] = useState<OpenQuestion>();

  const wasSent: SendQuestions['wasSent'] = async (address, route) => {
    const handed =
      route === 'mail' ? 'The message is in your mail app.' : 'The package has been shared or downloaded.';
    const answer = await ask({
      title: 'Did you send it?',
      message: `${handed}${address && ` It should go to ${address}.`} It counts as sent only if you say so.`,
      answers: [
        { label: 'Yes, sent', value: true, look: 'filled' },
        { label: 'Not sent', value: false },
      ],
    });
    return answer ?? false;
  };
  const send: Sender['send'] = (order) => {
    const goAhead: SendQuestions['goAhead'] = (concerns) =>
      new Promise<boolean>((answer) => setOpen({ order, concerns, answer })).finally(() =>
        setOpen(undefined),
      );
    return dispatch(sendPackage(packer, { ...order, projectId: project.id }, { goAhead, wasSent }));
  };

  return {
    packer,
    progress: step && `Making ${step}…`,
    send,
    exportFiles: (order) => void send({ recipient: 'production', ...order, route: 'export' }).then(report),
    question: open && <ConcernsSheet project={project} {...open} />,
  };
}
