import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnaddedLists } from '@/app/lists/unadded-lists';
import { WizardPage, type StepProps } from '@/app/project/wizard-page';
import { FaultyPieces } from '@/app/quote/faulty-pieces';
import { RunningTotal } from '@/app/quote/running-total';
import { useQuote } from '@/app/quote/use-quote';
import { Button } from '@/components/ui/button';
import { EmptyNote } from '@/components/ui/empty-note';
import { Entry, EntryGroup } from '@/components/ui/entry';
import { Icon } from '@/components/ui/icon';
import { Words } from '@/components/ui/words';
import { space } from '@/constants/theme';
import { ITEM_TITLES } from '@/lib/data/sending/items';
import type { HistoryEntry, Item } from '@/lib/model/history';
import { partsOf } from '@/lib/parts/cut-list';
import { areaOf } from '@/lib/parts/take-off';
import { writeAmount, writeCurrencySign, writeMeasure } from '@/lib/units/money-display';

import { Doubts } from './doubts';
import { HistoryList } from './history-list';
import { HistorySheet } from './history-sheet';
import { Overview } from './overview';
import { PreviewSheet } from './preview-sheet';
import { useOfferedItems } from './use-package';
import { useSender } from './use-sender';

function Headline({ caption, value }: { caption: string; value: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${caption}: ${value}`}>
      <Words as="numeral">{value}</Words>
      <Words as="caption">{caption}</Words>
    </View>
  );
}

export function ReviewStep({ project, client }: StepProps): ReactNode {
  const navigation = useNavigation();
  const priced = useQuote(project);
  const offered = useOfferedItems(project, priced);
  const sender = useSender(project);
  const [previewed, setPreviewed] = useState<Item>();
  const [opened, setOpened] = useState<HistoryEntry>();

  const { id: projectId, pieces } = project;
  const toSend = (): void => navigation.navigate('Send', { projectId, recipient: 'production' });
  return (
    <>
      <WizardPage
        project={project}
        step="review"
        lastButton={<Button label="Export / Send" icon="send" look="filled" onPress={toSend} />}
      >
        {pieces.length === 0 ? (
          <EmptyNote text="There is nothing to review yet.">
            <Button
              label="Draw a piece"
              onPress={() => navigation.navigate('Project', { projectId, step: 'pieces' })}
            />
          </EmptyNote>
        ) : (
          <View style={styles.bleed}>
            <Overview drawing={project} />
          </View>
        )}
        <View style={styles.headlines}>
          <Headline caption={pieces.length === 1 ? 'Piece' : 'Pieces'} value={String(pieces.length)} />
          <Headline caption="Area m²" value={writeMeasure(areaOf(partsOf(project)))} />
          <Headline
            caption={`Total ${writeCurrencySign(priced.currency)}`}
            value={writeAmount(priced.total, priced.currency)}
          />
        </View>
        <UnaddedLists project={project} />
        <FaultyPieces project={project} />
        <Doubts project={project} />
        <HistoryList {...{ project, client, priced }} onOpen={setOpened} />
        <EntryGroup caption="Package">
          {offered.map(({ item, detail, blocked }) =>
            item === 'quote' ? (
              <RunningTotal key={item} project={project} />
            ) : (
              <Entry
                key={item}
                title={ITEM_TITLES[item]}
                label={`Preview ${ITEM_TITLES[item]}`}
                detail={blocked ? 'Once every piece is finished' : detail}
                trail={!blocked && <Icon name="eye" tone="textFaint" />}
                onPress={blocked ? undefined : () => setPreviewed(item)}
              />
            ),
          )}
        </EntryGroup>
        <Button label="Export DXF" icon="share" onPress={() => sender.exportFiles({ items: ['dxf'] })} />
      </WizardPage>
      {previewed && (
        <PreviewSheet
          {...{ project, sender }}
          item={previewed}
          recipient="production"
          onClose={() => setPreviewed(undefined)}
        />
      )}
      {opened && (
        <HistorySheet
          project={project}
          entry={opened}
          packer={sender.packer}
          onClose={() => setOpened(undefined)}
        />
      )}
      {sender.question}
    </>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.md, marginTop: -space.md },
  headlines: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.md },
});
