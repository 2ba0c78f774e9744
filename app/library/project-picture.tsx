import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CatchThrow } from '@/components/catch-throw';
import { Icon } from '@/components/icon';

export function ProjectPicture({ projectId }: { projectId: string }): ReactNode {
  return (
    <CatchThrow instead={() => null}>
      <View key={projectId} style={styles.frame}>
        <Icon name="edit-3" tone="rule" />
      </View>
    </CatchThrow>
  );
}

const styles = StyleSheet.create({
  frame: { width: 72, height: 52, alignItems: 'center', justifyContent: 'center' },
});
