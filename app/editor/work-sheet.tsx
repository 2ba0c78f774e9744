import type { ReactNode } from 'react';

import { ExtraWorkChoices, ProfileChoices, toggled } from '@/components/records/work-choices';
import { Sheet } from '@/components/sheets/sheet';
import { Button } from '@/components/ui/button';
import { panelOf } from '@/lib/editor/reducer';
import type { EditorStep, Work } from '@/lib/editor/state';
import { accept } from '@/lib/model/outcome';

import type { Send } from './use-editor';

type Props = { title: string; work: Work; send: Send };

/** The profile and the extra work of the selected side or cut-out. Every tap saves. */
export function WorkSheet({ title, work: { alongSide, profile, extras }, send }: Props): ReactNode {
  const save = (step: EditorStep): void => send({ type: 'choose', step, keepOpen: true });
  const toggle = (name: string): void =>
    save((editor) => {
      const { work } = panelOf(editor);
      return (work?.setExtras(toggled(work.extras, name)) ?? accept)(editor);
    });
  return (
    <Sheet title={title} onClose={() => send({ type: 'choose' })}>
      {profile && <ProfileChoices name={profile.name} onChange={(name) => save(profile.choose(name))} />}
      {profile?.copyToOthers && (
        <Button
          look="quiet"
          icon="copy"
          label="Same on every polished side"
          onPress={() => send({ type: 'choose', step: profile.copyToOthers })}
        />
      )}
      <ExtraWorkChoices alongSide={alongSide} names={extras} onToggle={toggle} />
    </Sheet>
  );
}
