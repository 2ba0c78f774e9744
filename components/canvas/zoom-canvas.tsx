import {
  createContext,
  use,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { size, space, tint } from '@/constants/theme';
import { KEEP_FOCUS, NO_CLICK } from '@/lib/device/input/touch-props';
import { watchWheel } from '@/lib/device/input/wheel';
import { fitViewport, toScreen, type Frame, type Viewport } from '@/lib/figure/core/viewport';
import type { Box } from '@/lib/geometry/box';
import type { Point } from '@/lib/geometry/point';

import {
  AT_REST,
  createCanvasGestures,
  type CanvasGestures,
  type CanvasTouches,
  type Motion,
} from './canvas-gestures';
import { IconButton } from '../ui/button';
import { useStable } from '../ui/use-stable';

export type CanvasHandle = {
  /** Brings a point into view, if the user has zoomed or panned away from it. */
  reveal: (point: Point) => void;
};

type Props = CanvasTouches & {
  label: string;
  /** Fitted to the frame until the user pans or zooms. */
  bounds: Box;
  margin: number;
  children: (view: Viewport) => ReactNode;
  /** Sits in the lower right corner, opposite the zoom buttons. */
  corner?: ReactNode;
  ref?: Ref<CanvasHandle>;
};

const BUTTON_ZOOM = 1.6;
const WHEEL_REST_MS = 150;
const BUTTONS_HEIGHT = 36;

/** The surface under the editor, the sketch and the slab: pan, pinch, wheel, tap and drag. */
export function ZoomCanvas({ label, bounds, margin, children, corner, onTap, grab, ref }: Props): ReactNode {
  const surface = useRef<View>(null);
  const [frame, setFrame] = useState<Frame>();
  const [chosen, setChosen] = useState<Viewport>();
  const [drawn, setDrawn] = useState(AT_REST);
  const [{ gesture, motion, follow, zoomAt, settle }] = useState(createCanvasGestures);
  const fitted = frame && fitAboveButtons(bounds, frame, margin);
  const view = chosen && frame ? reframe(chosen, frame) : fitted;

  useLayoutEffect(() => {
    const onView = (next: Viewport, motionInIt: Motion): void => {
      setChosen(next);
      setDrawn(motionInIt);
    };
    if (view && fitted) follow({ view, fitScale: fitted.scale, drawn, onView, onTap, grab });
  }, [view, fitted, drawn, follow, onTap, grab]);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    return watchWheel(surface.current as View, (factor, at) => {
      zoomAt(factor, at);
      clearTimeout(timer);
      timer = setTimeout(settle, WHEEL_REST_MS);
    });
  }, [zoomAt, settle]);
  useImperativeHandle(ref, () => ({
    reveal: (point) => {
      if (!chosen || !view) return;
      const { x, y } = toScreen(view, point);
      const hidden = Math.min(x, y, view.width - x, view.height - y) < margin;
      if (hidden) setChosen({ ...view, centre: point });
    },
  }));
  const zoom = useStable((factor: number): void => {
    if (!view) return;
    zoomAt(factor, { x: view.width / 2, y: view.height / 2 });
    settle();
  });

  return (
    <Picture value={view && children(view)}>
      <View {...KEEP_FOCUS} ref={surface} style={styles.canvas}>
        <Surface label={label} gesture={gesture} motion={motion} drawn={drawn} onFrame={setFrame} />
        <View style={styles.zoom}>
          <IconButton
            icon="zoom-out"
            label="Zoom out"
            tone="textFaint"
            onPress={() => zoom(1 / BUTTON_ZOOM)}
          />
          <IconButton icon="zoom-in" label="Zoom in" tone="textFaint" onPress={() => zoom(BUTTON_ZOOM)} />
          {chosen && <IconButton icon="maximize" label="Fit to view" onPress={() => setChosen(undefined)} />}
        </View>
        <View style={styles.corner}>{corner}</View>
      </View>
    </Picture>
  );
}

/** The picture reaches the surface by context, so that a new one does not set up the gestures again. */
const Picture = createContext<ReactNode>(null);
const ShownPicture = (): ReactNode => use(Picture);

type SurfaceProps = Pick<CanvasGestures, 'gesture' | 'motion'> & {
  label: string;
  drawn: Motion;
  onFrame: (frame: Frame) => void;
};

function Surface({ label, gesture, motion, drawn, onFrame }: SurfaceProps): ReactNode {
  const moving = useAnimatedStyle(() => {
    const { x, y, zoom } = motion.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  const inverse = [{ scale: 1 / drawn.zoom }, { translateX: -drawn.x }, { translateY: -drawn.y }];
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...NO_CLICK}
        role="group"
        aria-label={label}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => {
          // A covered screen is laid out with no size in a browser.
          if (layout.width > 0) onFrame({ width: layout.width, height: layout.height });
        }}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[StyleSheet.absoluteFill, moving]}>
          <View collapsable={false} style={[StyleSheet.absoluteFill, { transform: inverse }]}>
            <ShownPicture />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const reframe = (view: Viewport, frame: Frame): Viewport => ({ ...view, ...frame });

function fitAboveButtons(bounds: Box, frame: Frame, margin: number): Viewport {
  const { centre, scale } = fitViewport(bounds, { ...frame, height: frame.height - BUTTONS_HEIGHT }, margin);
  return { ...frame, scale, centre: { x: centre.x, y: centre.y - BUTTONS_HEIGHT / 2 / scale } };
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: tint.surface },
  zoom: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    flexDirection: 'row',
    backgroundColor: tint.surface,
    borderTopRightRadius: size.corner,
  },
  corner: { position: 'absolute', right: space.xs, bottom: space.xs, flexDirection: 'row', gap: space.xs },
});
