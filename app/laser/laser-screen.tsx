import { format } from 'date-fns';
import { useEffect, useState, type ReactNode } from 'react';

import { LaserBanner } from '@/components/laser/laser-banner';
import { SimulatorControls } from '@/components/laser/simulator-controls';
import { useSimulator } from '@/components/laser/use-simulator';
import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { useQuestions } from '@/components/sheets/questions';
import { Button } from '@/components/ui/button';
import { EmptyNote } from '@/components/ui/empty-note';
import { Entry, EntryGroup } from '@/components/ui/entry';
import { Page } from '@/components/ui/page';
import { FaultText, Words } from '@/components/ui/words';
import type { Meter } from '@/lib/data/laser/devices';
import { rememberMeter, scanForMeters } from '@/lib/data/laser/link';

const [STRONG_DBM, FAIR_DBM] = [-65, -80];

function signalOf({ signalDbm }: Meter): string {
  if (signalDbm === undefined) return 'Signal unknown';
  return `${signalDbm >= STRONG_DBM ? 'Strong' : signalDbm >= FAIR_DBM ? 'Fair' : 'Weak'} signal`;
}

/** Scans for as long as it is shown. Meters keep the order they were found in, so none moves under a thumb. */
function NearbyMeters({ pairedId }: { pairedId?: string }): ReactNode {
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

const STATUS = { connected: 'Connected', connecting: 'Connecting…', disconnected: 'Not connected' };

function PairedMeter({ name }: { name: string }): ReactNode {
  const dispatch = useAppDispatch();
  const { confirm } = useQuestions();
  const { link, lastReading } = useAppSelector((state) => state.laser);
  const forget = async (): Promise<void> => {
    if (await confirm(`Forget ${name}?`, 'The app will stop connecting to it.', 'Forget meter'))
      dispatch(rememberMeter(undefined));
  };
  return (
    <EntryGroup caption="Your meter">
      <Entry
        title={name}
        detail={link.fault ?? STATUS[link.status]}
        aside={<Button look="quiet" label="Forget" onPress={() => void forget()} />}
      />
      <Entry
        title="Last reading"
        detail={lastReading ? `Received at ${format(lastReading.receivedAt, 'HH:mm:ss')}` : 'None yet'}
        trail={
          lastReading && (
            <Words as="numeral" tone="ink" aria-live="polite">
              {lastReading.distanceMm} mm
            </Words>
          )
        }
      />
    </EntryGroup>
  );
}

export function LaserScreen(): ReactNode {
  const radio = useAppSelector((state) => state.laser.radio);
  const { laserDeviceId, laserDeviceName } = useAppSelector((state) => state.settings);
  const { simulator } = useSimulator();
  return (
    <Page title="Laser pairing" caption="Bosch and Leica DISTO">
      <LaserBanner lasting />
      {laserDeviceId && <PairedMeter name={laserDeviceName ?? 'Laser meter'} />}
      {radio === 'on' && <NearbyMeters pairedId={laserDeviceId} />}
      <Words as="detail">
        Set the meter to single lengths, in metres, from the edge that you hold against the wall. Compare the
        first reading here with its display.
      </Words>
      {simulator && (
        <>
          <Words as="caption">Controls of the simulated meter</Words>
          <SimulatorControls simulator={simulator} />
        </>
      )}
    </Page>
  );
}
