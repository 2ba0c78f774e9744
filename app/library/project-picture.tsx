import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '@/components/canvas/thumbnail';
import { useRecord } from '@/components/records/use-record';
import { ErrorBoundary } from '@/components/ui/error-boundary';
import { Icon } from '@/components/ui/icon';
import { THUMBNAIL } from '@/lib/figure/core/thumbnail';

/** A project's thumbnail. It is not redrawn behind the editor, and one that cannot be drawn leaves the list whole. */
export function ProjectPicture({ projectId }: { projectId: string }): ReactNode {
  // The project is read once its row has been painted, so that no list waits for drawings.
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setPainted(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  const { record } = useRecord('projects', painted ? projectId : undefined);
  const inView = useIsFocused();
  const [shown, setShown] = useState(record);
  if (inView && shown !== record) setShown(record);
  return (
    <View style={styles.frame}>
      {shown?.pieces.length === 0 && <Icon name="edit-3" tone="rule" />}
      {shown && shown.pieces.length > 0 && (
        <ErrorBoundary fallback={() => null}>
          <Thumbnail pieces={shown.pieces} material={shown.material} thicknessMm={shown.thicknessMm} />
        </ErrorBoundary>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { ...THUMBNAIL, alignItems: 'center', justifyContent: 'center' } });
