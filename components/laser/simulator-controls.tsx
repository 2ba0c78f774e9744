import { useEffect, useState, type ReactNode } from 'react';

import type { Simulator, SimulatorSwitches } from '@/lib/data/laser/devices';
import { readLength, type LengthRange } from '@/lib/units/length';

import { useSimulator } from './use-simulator';
import { useAppSelector } from '../records/store-hooks';
import { Button } from '../ui/button';
import { TextBox } from '../ui/text-box';

/** A real meter reaches well past the longest length that the app takes. */
const METER_RANGE: LengthRange = { noun: 'a reading', minMm: 1, maxMm: 100_000 };
const FIRST_READING_MM = 2345;

type Props = { simulator: Simulator; onUsed?: () => void };

export function SimulatorControls({ simulator, onUsed }: Props): ReactNode {
  const { link, lastReading } = useAppSelector((state) => state.laser);
  const { paired } = useSimulator();
  const [typed, setTyped] = useState(String(lastReading?.distanceMm ?? FIRST_READING_MM));
  const [fault, setFault] = useState<string>();
  const [switches, setSwitches] = useState<SimulatorSwitches>();
  useEffect(() => simulator.onSwitches(setSwitches), [simulator]);
  if (!switches) return null;

  const send = (): void => {
    const reading = readLength(typed, METER_RANGE);
    setFault(reading.ok ? undefined : reading.reason);
    if (!reading.ok) return;
    onUsed?.();
    // Once the sheet that holds these controls has gone, and the field beneath has the focus again.
    setTimeout(() => simulator.send(Math.round(reading.value)));
  };
  const flip = (name: keyof SimulatorSwitches): void => {
    onUsed?.();
    simulator.set({ ...switches, [name]: !switches[name] });
  };
  return (
    <>
      <TextBox
        label="Reading in mm"
        value={typed}
        fault={fault}
        inputMode="decimal"
        selectTextOnFocus
        onChangeText={setTyped}
        onSubmitEditing={send}
      />
      <Button
        look="filled"
        label="Send reading"
        disabled={!paired || link.status !== 'connected'}
        onPress={send}
      />
      <Button
        label={switches.inRange ? 'Drop the link' : 'Restore the link'}
        onPress={() => flip('inRange')}
      />
      <Button
        label={`Switch Bluetooth ${switches.bluetoothOn ? 'off' : 'on'}`}
        onPress={() => flip('bluetoothOn')}
      />
    </>
  );
}
