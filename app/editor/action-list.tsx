import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Entry } from '@/components/entry';
import { Icon, type IconName } from '@/components/icon';

export type Action = { title: string; detail?: string; icon: IconName; run: () => unknown };

/** Entries of a sheet, each of which closes it and does one thing. */
export function ActionList({ actions, onClose }: { actions: Action[]; onClose: () => void }): ReactNode {
  return (
    <View>
      {actions.map(({ title, detail, icon, run }) => (
        <Entry
          key={title}
          title={title}
          detail={detail}
          lead={<Icon name={icon} tone={icon === 'trash-2' ? 'fault' : 'ink'} />}
          onPress={() => {
            onClose();
            run();
          }}
        />
      ))}
    </View>
  );
}
