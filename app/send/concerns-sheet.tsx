import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { SettingBox } from '@/components/records/setting-box';
import { Sheet } from '@/components/sheets/sheet';
import { Button } from '@/components/ui/button';
import { Entry, EntryGroup } from '@/components/ui/entry';
import { Chevron, Icon } from '@/components/ui/icon';
import type { Concern } from '@/lib/data/sending/concerns';
import type { Order } from '@/lib/data/sending/send-package';
import type { Project } from '@/lib/model/project';

import { Doubts } from './doubts';

export type OpenQuestion = {
  order: Omit<Order, 'projectId'>;
  concerns: Concern[];
  answer: (goAhead: boolean) => void;
};

/** Everything that deserves a look before files leave, each a tap from where it is put right. */
export function ConcernsSheet({
  project,
  order,
  concerns,
  answer,
}: OpenQuestion & { project: Project }): ReactNode {
  const navigation = useNavigation<RouteProps<'Send'>['navigation']>();
  const projectId = project.id;
  const toQuote = (): void => navigation.navigate('Quote', { projectId }, { pop: true });
  const places: Partial<Record<Concern['kind'], () => void>> = {
    unsaved: toQuote,
    unpriced: toQuote,
    outOfDate: toQuote,
    stair: order.again ? undefined : () => navigation.navigate('Stair', { projectId }),
    rectangles: order.again ? undefined : () => navigation.navigate('Rectangles', { projectId }),
    layout:
      order.slab || order.again ? undefined : () => navigation.popTo('Project', { projectId, step: 'slab' }),
  };
  const cancel = (): void => answer(false);
  const has = (kind: Concern['kind']): boolean => concerns.some((concern) => concern.kind === kind);
  // An earlier revision's doubts have no place in today's drawing, so they are only listed.
  const listed = concerns.filter(({ kind }) => kind !== 'doubt' || order.again);
  const verb = order.route === 'export' ? 'Export' : 'Send';

  return (
    <Sheet
      title={`Before you ${verb.toLowerCase()}`}
      onClose={cancel}
      bar={
        <>
          <Button label="Cancel" onPress={cancel} />
          <Button
            grow
            label={has('unsaved') ? 'Save and send' : `${verb} anyway`}
            look="filled"
            onPress={() => answer(true)}
          />
        </>
      }
    >
      {listed.length > 0 && (
        <EntryGroup>
          {listed.map(({ kind, text }) => {
            const go = places[kind];
            return (
              <Entry
                key={text}
                sentence
                title={text}
                lead={
                  <Icon
                    name={kind === 'unsaved' ? 'file-text' : 'alert-circle'}
                    tone={kind === 'unsaved' ? 'ink' : 'fault'}
                  />
                }
                trail={go && <Chevron />}
                onPress={
                  go &&
                  (() => {
                    cancel();
                    go();
                  })
                }
              />
            );
          })}
        </EntryGroup>
      )}
      {has('no-company') && (
        <SettingBox field="companyName" label="Company name" autoCapitalize="words" autoCorrect={false} />
      )}
      {has('doubt') && !order.again && <Doubts project={project} onLeave={cancel} />}
    </Sheet>
  );
}
