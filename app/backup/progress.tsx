import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLeaving } from '@/components/records/use-leaving';
import { holdTouches } from '@/components/ui/touch-hold';
import { Words } from '@/components/ui/words';
import { space, tint } from '@/constants/theme';
import type { Task } from '@/lib/data/backup/task';

type Progress = { label: string; percent: number };

type Tasks = {
  progress?: Progress;
  run: <T>(label: string, work: (task: Task) => Promise<T>) => Promise<T>;
  cancel: () => void;
};

/** Long work with its progress. Leaving the screen cancels it. */
export function useTasks(): Tasks {
  const [progress, setProgress] = useState<Progress>();
  const running = useRef<AbortController>(undefined);
  const cancel = (): void => running.current?.abort();
  useLeaving(cancel);
  return {
    progress,
    cancel,
    run(label, work) {
      const onProgress = (share: number): void => {
        const percent = Math.floor(share * 100);
        setProgress((shown) => (shown?.percent === percent ? shown : { label, percent }));
      };
      running.current = new AbortController();
      // Cancel takes the place of the button that was just tapped.
      holdTouches();
      onProgress(0);
      return work({ signal: running.current.signal, onProgress }).finally(() => setProgress(undefined));
    },
  };
}

export function ProgressBar({ label, percent }: Progress): ReactNode {
  return (
    <View style={styles.progress}>
      <View style={styles.line}>
        <Words as="item" style={styles.label}>
          {label}
        </Words>
        <Words as="numeral" tone="ink">{`${percent}%`}</Words>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <Words as="detail">Keep the app open until this is done.</Words>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm, paddingVertical: space.lg },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  label: { flex: 1 },
  track: {
    flexDirection: 'row',
    height: space.xs,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: tint.hairline,
  },
  done: { backgroundColor: tint.ink },
});
