import { memo, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStable } from '@/components/use-stable';
import type { Landmark } from '@/lib/drawing/features';
import { toScreen, type Viewport } from '@/lib/figure/viewport';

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
  const activate = useStable(onActivate);
  useEffect(() => {
    const timer = setTimeout(() => setSettled({ landmarks, view }), SETTLE_MS);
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

const Targets = memo(function Targets({ landmarks, view, onActivate }: Props): ReactNode {
  return landmarks.map((landmark) => {
    const { x, y } = toScreen(view, landmark.at);
    if (x < 0 || y < 0 || x > view.width || y > view.height) return null;
    return (
      <View
        key={landmark.name}
        accessible
        role="button"
        aria-label={landmark.name}
        tabIndex={-1}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={() => onActivate(landmark)}
        style={[styles.target, { left: x - WIDTH / 2, top: y - WIDTH / 2 }]}
      />
    );
  });
});

const styles = StyleSheet.create({ target: { position: 'absolute', width: WIDTH, height: WIDTH } });
