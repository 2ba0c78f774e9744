import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Entry } from '@/components/ui/entry';
import { Icon, type IconName } from '@/components/ui/icon';

export type Action = {
  title: string;
  detail?: string;
  icon: IconName;
  run: () => unknown;
  /** Another thing to do with the same subject, at the end of the row. */
  instead?: { word: string; label: string; run: () => unknown };
};

/** Entries of a sheet, each of which closes it and does one thing. */
export function ActionList({ actions, onClose }: { actions: Action[]; onClose: () => void }): ReactNode {
  const closing = (run: () => unknown) => (): void => {
    onClose();
    run();
  };
  return (
    <View>
      {actions.map(({ title, detail, icon, run, instead }) => (
        <Entry
          key={title}
          title={title}
          detail={detail}
          lead={<Icon name={icon} tone={icon === 'trash-2' ? 'fault' : 'ink'} />}
          aside={
            instead && (
              <Button look="quiet" word={instead.word} label={instead.label} onPress={closing(instead.run)} />
            )
          }
          onPress={closing(run)}
        />
      ))}
    </View>
  );
}
