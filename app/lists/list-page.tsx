import { useNavigation } from '@react-navigation/native';
import { memo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LaserIndicator } from '@/components/laser/laser-indicator';
import { NumberPad } from '@/components/measure/number-pad';
import { PadLayout } from '@/components/measure/pad-layout';
import { useKeypad } from '@/components/measure/use-keypad';
import { useAppDispatch } from '@/components/records/store-hooks';
import { useQuestions } from '@/components/sheets/questions';
import { Button, IconButton } from '@/components/ui/button';
import { Entry } from '@/components/ui/entry';
import { Icon } from '@/components/ui/icon';
import { Page } from '@/components/ui/page';
import { useStable } from '@/components/ui/use-stable';
import { Words } from '@/components/ui/words';
import { space, tint } from '@/constants/theme';
import { addList } from '@/lib/data/project/lists';
import { askForMissing, listPad, type ListedRow, type ListState, type FigureList } from '@/lib/editor/list';
import { saving, type Pad } from '@/lib/editor/typing';
import type { ListKind } from '@/lib/model/list';
import { accept } from '@/lib/model/outcome';
import { counted } from '@/lib/units/count';

/** The place of what all rows share, before the first of them. */
const SHARED = -1;

type Props<Key extends string> = {
  title: string;
  projectId: string;
  kind: ListKind;
  /** Asked afresh for each event, since several may come between two renders. */
  latest: () => FigureList<Key>;
  rows: ListedRow<Key>[];
  describe: (row: ListedRow<Key>, at: number) => { title: string; detail: ReactNode };
  /** What all rows share. It is entered first, on the keypad, or opened elsewhere. */
  shared: { title: string; detail: string; pad?: () => Pad<ListState>; open?: () => void }[];
  /** Follows the last row. */
  footer?: ReactNode;
  /** What to ask about before the rows are added. */
  doubt?: () => string | undefined;
};

/** Rows of figures over the keypad, which become pieces when they are added. */
export function ListPage<Key extends string>({
  title,
  projectId,
  kind,
  latest,
  rows,
  describe,
  shared,
  footer,
  doubt,
}: Props<Key>): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { confirm } = useQuestions();
  const scroller = useRef<ScrollView>(null);
  const sharedPad = shared.find(({ pad }) => pad)?.pad;
  const { noun } = latest();
  const { pad, state, send, run } = useKeypad<ListState>(
    `${kind}:${projectId}`,
    { at: sharedPad && rows.length === 0 ? SHARED : rows.length, typing: {} },
    (now) => (now.at === SHARED ? sharedPad?.() : listPad(latest(), now)),
  );
  const goTo = useStable((at: number): unknown => run(() => accept({ at, typing: {} })));

  const add = async (): Promise<void> => {
    const checked = run((now) => {
      const list = latest();
      const places = list.rows.length > 0 ? [...list.rows.keys()] : [0];
      return accept(places.map((at) => askForMissing(list, at)).find(Boolean) ?? now);
    });
    if (checked.typing.fault) return;
    const doubted = doubt?.();
    if (doubted && !(await confirm('Is this as measured?', doubted, 'Add anyway'))) return;
    if (!run(saving(() => dispatch(addList(projectId, kind)))).typing.fault) navigation.goBack();
  };
  const remove = useStable(async (at: number): Promise<void> => {
    if (!(await confirm(`Delete ${noun} ${at + 1}?`))) return;
    run(() => {
      const kept = latest().rows.filter((_, other) => other !== at);
      latest().save(kept);
      return accept({ at: kept.length, typing: {} });
    });
  });

  return (
    <Page
      title={title}
      caption={state.at === SHARED ? `For every ${noun}` : `${noun} ${state.at + 1}`}
      body="full"
      actions={<LaserIndicator onPress={() => navigation.navigate('Laser')} />}
    >
      <PadLayout
        panel={
          pad && (
            <View style={styles.panel}>
              <NumberPad pad={pad} typing={state.typing} send={send} />
              <Button
                icon="check"
                label="Add to the project"
                word={rows.length > 0 ? `Add ${counted(rows.length, noun)} to the project` : undefined}
                onPress={() => void add()}
              />
            </View>
          )
        }
      >
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="always"
          onContentSizeChange={() =>
            state.at >= rows.length - 1 && scroller.current?.scrollToEnd({ animated: false })
          }
        >
          {shared.map(({ open, pad: own, ...words }) => (
            <View key={words.title} style={[styles.row, own && state.at === SHARED && styles.current]}>
              <Entry
                {...words}
                trail={<Icon name="edit-2" size={16} />}
                onPress={() => (open ? run(saving(open)) : goTo(SHARED))}
              />
            </View>
          ))}
          {rows.map((row, at) => (
            <Row
              key={at}
              {...describe(row, at)}
              noun={noun}
              at={at}
              current={state.at === at}
              onOpen={goTo}
              onDelete={remove}
            />
          ))}
          <View style={[styles.row, state.at === rows.length && styles.current]}>
            <Button look="quiet" icon="plus" label={`New ${noun}`} onPress={() => goTo(rows.length)} />
          </View>
          {rows.length > 0 && <View style={styles.row}>{footer}</View>}
        </ScrollView>
      </PadLayout>
    </Page>
  );
}

type RowProps = {
  title: string;
  detail: ReactNode;
  noun: string;
  at: number;
  current: boolean;
  onOpen: (at: number) => unknown;
  onDelete: (at: number) => unknown;
};

const Row = memo(function Row({ noun, at, current, onOpen, onDelete, ...words }: RowProps): ReactNode {
  return (
    <View style={[styles.row, current && styles.current]}>
      <Entry
        {...words}
        lead={
          <Words as="caption" style={styles.number}>
            {at + 1}
          </Words>
        }
        aside={
          <IconButton
            icon="trash-2"
            tone="textFaint"
            label={`Delete ${noun} ${at + 1}`}
            onPress={() => onDelete(at)}
          />
        }
        onPress={() => onOpen(at)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { gap: 6, padding: space.sm },
  row: { paddingHorizontal: space.md },
  current: { backgroundColor: tint.wash },
  number: { minWidth: space.md },
});
