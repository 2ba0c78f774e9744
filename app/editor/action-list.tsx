import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Entry } from '@/components/ui/entry';
import { Icon } from '@/components/ui/icon';
import type { Action } from '@/lib/editor/state';

type Props<Run> = { actions: Action<Run>[]; onChoose: (run: Run) => void };

/** Entries of a sheet, each of which does one thing. */
export function ActionList<Run>({ actions, onChoose }: Props<Run>): ReactNode {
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
              <Button
                look="quiet"
                word={instead.word}
                label={instead.label}
                onPress={() => onChoose(instead.run)}
              />
            )
          }
          onPress={() => onChoose(run)}
        />
      ))}
    </View>
  );
}
