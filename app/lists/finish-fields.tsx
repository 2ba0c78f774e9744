import type { ReactNode } from 'react';

import { ExtraWorkChoices, ProfileChoices, Ticks, toggled } from '@/components/records/work-choices';
import { RECTANGLE_SIDES, type Finishes } from '@/lib/model/list';
import { joined } from '@/lib/units/text';

export const describeFinishes = ({ polished, profile, extras = [] }: Finishes): string =>
  joined(
    ' · ',
    ...(polished.length > 0 ? [`${polished.join(', ')} polished`, profile] : ['No polished edge']),
    ...extras,
  );

type Props = { finishes: Finishes; latest: () => Finishes; onChange: (change: Partial<Finishes>) => void };

export function FinishFields({ finishes, latest, onChange }: Props): ReactNode {
  return (
    <>
      <Ticks
        label="Polished edges"
        offered={RECTANGLE_SIDES}
        ticked={finishes.polished}
        onToggle={(side) => onChange({ polished: toggled(latest().polished, side) })}
      />
      <ExtraWorkChoices
        alongSide
        label="Extra work along the front"
        names={finishes.extras}
        onToggle={(name) => onChange({ extras: toggled(latest().extras, name) })}
      />
      <ProfileChoices name={finishes.profile} onChange={(profile) => onChange({ profile })} />
    </>
  );
}
