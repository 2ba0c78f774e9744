import { memo, startTransition, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStable } from '@/components/ui/use-stable';
import type { Landmark } from '@/lib/parts/features';
import { boxOfFrame, holds } from '@/lib/figure/core/screen-spans';
import { toScreen, type Viewport } from '@/lib/figure/core/viewport';
import type { Point } from '@/lib/geometry/point';

type Props = { landmarks: Landmark[]; view: Viewport; onActivate: (landmark: Landmark) => void };

const WIDTH = 4;
const ACTIONS = [{ name: 'activate' }];
const SETTLE_MS = 150;

/**
 * Names each side, corner and cut-out to a screen reader. Fingers pass through to the canvas, which has a wider
 * reach. The targets follow the drawing a moment later, so that they never hold up its repainting.
 */
export function LandmarkTargets({ landmarks, view, onActivate }: Props): ReactNode {
  const [settled, setSettled] = useState({ landmarks, view });
  const activate = useStable((name: string) => {
    const landmark = landmarks.find((each) => each.name === name);
    if (landmark) onActivate(landmark);
  });
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled({ landmarks, view })), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [landmarks, view]);
  return (
    <View
      aria-busy={settled.landmarks !== landmarks || settled.view !== view}
      style={StyleSheet.absoluteFill}
    >
      <Targets {...settled} onActivate={activate} />
    </View>
  );
}

type ByName = { onActivate: (name: string) => void };

const Targets = memo(function Targets({
  landmarks,
  view,
  onActivate,
}: Omit<Props, 'onActivate'> & ByName): ReactNode {
  return landmarks.map(({ name, at }) => {
    const { x, y } = toScreen(view, at);
    if (!holds(boxOfFrame(view), { x, y })) return null;
    return <Target key={name} name={name} x={Math.round(x)} y={Math.round(y)} onActivate={onActivate} />;
  });
});

const Target = memo(function Target({
  name,
  x,
  y,
  onActivate,
}: Point & ByName & { name: string }): ReactNode {
  return (
    <View
      accessible
      role="button"
      aria-label={name}
      tabIndex={-1}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={() => onActivate(name)}
      style={[styles.target, { left: x - WIDTH / 2, top: y - WIDTH / 2 }]}
    />
  );
});

const styles = StyleSheet.create({ target: { position: 'absolute', width: WIDTH, height: WIDTH } });
