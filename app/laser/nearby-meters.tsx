import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyNote } from '@/components/ui/empty-note';
import { Entry, EntryGroup } from '@/components/ui/entry';
import { useAppDispatch } from '@/components/records/store-hooks';
import { FaultText, Words } from '@/components/ui/words';
import type { Meter } from '@/lib/data/laser/devices';
import { rememberMeter, scanForMeters } from '@/lib/data/laser/link';

const [STRONG_DBM, FAIR_DBM] = [-65, -80];

function signalOf({ signalDbm }: Meter): string {
  if (signalDbm === undefined) return 'Signal unknown';
  return `${signalDbm >= STRONG_DBM ? 'Strong' : signalDbm >= FAIR_DBM ? 'Fair' : 'Weak'} signal`;
}

/** Scans for as long as it is shown. Meters keep the order they were found in, so none moves under a thumb. */
export function NearbyMeters({ pairedId }: { pairedId?: string }): ReactNode {
  const dispatch = useAppDispatch();
  const [found, setFound] = useState<ReadonlyMap<string, Meter>>(new Map());
  const [fault, setFault] = useState<string>();
  useEffect(() => {
    if (fault) return;
    return dispatch(
      scanForMeters((meter) => setFound((known) => new Map(known).set(meter.id, meter)), setFault),
    );
  }, [dispatch, fault]);

  const others = [...found.values()].filter(({ id }) => id !== pairedId);
  return (
    <EntryGroup caption={pairedId ? 'Other meters nearby' : 'Meters nearby'}>
      {others.map((meter) => (
        <Entry
          key={meter.id}
          title={meter.name}
          label={`Connect ${meter.name}, ${signalOf(meter)}`}
          detail={signalOf(meter)}
          trail={
            <Words as="control" tone="ink">
              Connect
            </Words>
          }
          onPress={() => dispatch(rememberMeter(meter))}
        />
      ))}
      {fault ? (
        <EmptyNote text="The search has stopped.">
          <FaultText>{fault}</FaultText>
          <Button label="Search again" onPress={() => setFault(undefined)} />
        </EmptyNote>
      ) : (
        others.length === 0 && (
          <EmptyNote text={pairedId ? 'Searching…' : 'Searching… Switch on the meter and its Bluetooth.'} />
        )
      )}
    </EntryGroup>
  );
}
