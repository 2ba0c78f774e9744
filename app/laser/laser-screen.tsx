import { format } from 'date-fns';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Entry, EntryGroup } from '@/components/ui/entry';
import { LaserBanner } from '@/components/laser/laser-banner';
import { SimulatorControls } from '@/components/laser/simulator-controls';
import { useSimulator } from '@/components/laser/use-simulator';
import { Page } from '@/components/ui/page';
import { useQuestions } from '@/components/sheets/questions';
import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { Words } from '@/components/ui/words';
import { rememberMeter } from '@/lib/data/laser/link';

import { NearbyMeters } from './nearby-meters';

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
