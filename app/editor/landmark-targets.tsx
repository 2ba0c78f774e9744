import { memo, startTransition, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { boxOfFrame, holds } from '@/lib/figure/core/screen-spans';
import { toScreen, type Viewport } from '@/lib/figure/core/viewport';
import type { Point } from '@/lib/geometry/point';
import type { Landmark } from '@/lib/parts/features';

import type { Send } from './use-editor';

type Props = { landmarks: Landmark[]; view: Viewport; send: Send };

const WIDTH = 4;
const ACTIONS = [{ name: 'activate' }];
const SETTLE_MS = 150;

/**
 * Names each side, corner and cut-out to a screen reader. Fingers pass through to the canvas, which has a wider
 * reach. The targets follow the drawing a moment later, so that they never hold up its repainting.
 */
export function LandmarkTargets({ landmarks, view, send }: Props): ReactNode {
  const [settled, setSettled] = useState({ landmarks, view });
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled({ landmarks, view })), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [landmarks, view]);
  return (
    <View
      aria-busy={settled.landmarks !== landmarks || settled.view !== view}
      style={StyleSheet.absoluteFill}
    >
      <Targets {...settled} send={send} />
    </View>
  );
}

const Targets = memo(function Targets({ landmarks, view, send }: Props): ReactNode {
  return landmarks.map(({ name, at }) => {
    const { x, y } = toScreen(view, at);
    if (!holds(boxOfFrame(view), { x, y })) return null;
    return <Target key={name} name={name} x={Math.round(x)} y={Math.round(y)} send={send} />;
  });
});

const Target = memo(function Target({ name, x, y, send }: Point & { name: string; send: Send }): ReactNode {
  return (
    <View
      accessible
      role="button"
      aria-label={name}
      tabIndex={-1}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={() => send({ type: 'activate', name })}
      style={[styles.target, { left: x - WIDTH / 2, top: y - WIDTH / 2 }]}
    />
  );
});

const styles = StyleSheet.create({ target: { position: 'absolute', width: WIDTH, height: WIDTH } });
