import { useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { space, tint } from '@/constants/theme';

import { SimulatorControls } from './simulator-controls';
import { useSimulator } from './use-simulator';
import { useAppSelector } from '../records/store-hooks';
import { Sheet } from '../sheets/sheet';
import { Button } from '../ui/button';
import { Tap } from '../ui/tap';
import { Words } from '../ui/words';

/** A filled green dot while a meter is connected, a grey ring while not. `onPress` opens pairing. */
export function LaserIndicator({ onPress }: { onPress: () => void }): ReactNode {
  const connected = useAppSelector((state) => state.laser.link.status === 'connected');
  const { simulator, paired } = useSimulator();
  const [simulating, setSimulating] = useState(false);
  const close = (): void => setSimulating(false);
  return (
    <>
      <Tap
        label={connected ? 'Laser connected' : 'Laser disconnected'}
        onPress={paired ? () => setSimulating(true) : onPress}
        style={styles.indicator}
      >
        <View style={[styles.dot, connected && styles.lit]} />
        <Words as="detail" tone={connected ? 'ink' : 'textFaint'} maxFontSizeMultiplier={1.1}>
          Laser
        </Words>
      </Tap>
      {simulating && simulator && (
        // A sheet covers only its parent, which here is a page's header.
        <Modal transparent aria-label={simulator.meter.name} onRequestClose={close}>
          <Sheet title={simulator.meter.name} onClose={close}>
            <SimulatorControls simulator={simulator} onUsed={close} />
            <Button
              look="quiet"
              label="Laser pairing"
              onPress={() => {
                close();
                onPress();
              }}
            />
          </Sheet>
        </Modal>
      )}
    </>
  );
}

const DOT = 10;

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2, borderWidth: 1.5, borderColor: tint.textFaint },
  lit: { backgroundColor: tint.ink, borderColor: tint.ink },
});
