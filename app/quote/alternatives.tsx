import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { useDraft } from '@/components/records/use-draft';
import { useQuestions } from '@/components/sheets/questions';
import { Sheet } from '@/components/sheets/sheet';
import { Button } from '@/components/ui/button';
import { Suggestions } from '@/components/ui/suggestions';
import { Tap } from '@/components/ui/tap';
import { TextBox } from '@/components/ui/text-box';
import { Words } from '@/components/ui/words';
import { framed, space, tint } from '@/constants/theme';
import { editQuote } from '@/lib/data/quote/quoting';
import type { Project } from '@/lib/model/project';
import type { Alternative } from '@/lib/model/quote';
import { nameKey } from '@/lib/parts/stone';
import { offeredMaterials } from '@/lib/quote/offered';
import type { PricedQuote } from '@/lib/quote/price-quote';
import { addAlternative, chooseAlternative, removeAlternative } from '@/lib/quote/terms';
import { describeFlaws } from '@/lib/quote/wording';
import { writeMoney } from '@/lib/units/money-display';
import { isolated } from '@/lib/units/text';

import { useQuoteEdit } from './use-quote';

function MaterialTotal({
  material,
  total,
  own,
}: {
  material: string;
  total: string;
  own?: boolean;
}): ReactNode {
  return (
    <>
      <Words as="detail" tone={own ? 'onInk' : 'text'} numberOfLines={3}>
        {isolated(material)}
      </Words>
      <Words as="title" tone={own ? 'onInk' : 'ink'}>
        {total}
      </Words>
    </>
  );
}

/** The job's total in its own material and in the others, side by side. */
export function Alternatives({ project, priced }: { project: Project; priced: PricedQuote }): ReactNode {
  const navigation = useNavigation();
  const { ask } = useQuestions();
  const edit = useQuoteEdit(project.id);
  const { alternatives, currency } = priced;
  if (alternatives.length === 0) return null;

  const decide = async ({ material, flaws }: Alternative): Promise<void> => {
    const unpriced = flaws.some(({ appliesTo, lacks }) => appliesTo === 'area' && lacks === 'price');
    const act = await ask<() => unknown>({
      title: material,
      message: 'Using it makes it the project’s material. A piece with a material of its own keeps that.',
      answers: [
        ...(unpriced
          ? [{ label: 'Add its price', value: () => navigation.navigate('PriceForm', { material }) }]
          : []),
        { label: 'Use this material', value: () => edit(chooseAlternative(material)), look: 'filled' },
        { label: 'Remove from the quote', value: () => edit(removeAlternative(material)), look: 'danger' },
      ],
    });
    act?.();
  };
  return (
    <View role="group" aria-label="Other materials" style={styles.group}>
      <Words as="caption">The same job in other materials</Words>
      <View style={styles.tiles}>
        <View style={[styles.tile, styles.own]}>
          <MaterialTotal
            own
            material={project.material ?? 'As quoted'}
            total={writeMoney(priced.total, currency)}
          />
        </View>
        {alternatives.map((each) => {
          const total = each.flaws.length > 0 ? 'No total' : writeMoney(each.total, currency);
          return (
            <Tap
              key={each.material}
              label={`${each.material}, ${total}`}
              onPress={() => void decide(each)}
              style={styles.tile}
            >
              <MaterialTotal material={each.material} total={total} />
            </Tap>
          );
        })}
      </View>
      {alternatives
        .filter(({ flaws }) => flaws.length > 0)
        .map((each) => (
          <Words key={each.material} as="detail" tone="fault">
            {`${isolated(each.material)} is not printed. ${describeFlaws(each)}`}
          </Words>
        ))}
    </View>
  );
}

export function AlternativeSheet({ project, onClose }: { project: Project; onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const prices = useAppSelector((state) => state.prices);
  const draft = useDraft(`alternative:${project.id}`, { material: '' });
  const [fault, setFault] = useState<string>();

  const shown = [project.material, ...(project.quoteTerms?.alternatives ?? [])].map((name) => nameKey(name));
  const add = (material = draft.latest().material): void => {
    const added = dispatch(editQuote(project.id, addAlternative(material)));
    if (!added.ok) return setFault(added.reason);
    draft.clear();
    onClose();
  };
  return (
    <Sheet title="Compare another material" onClose={onClose}>
      <TextBox
        label="Other material"
        autoCapitalize="words"
        autoCorrect={false}
        value={draft.fields.material}
        fault={fault}
        onChangeText={(material) => {
          draft.change({ material });
          setFault(undefined);
        }}
        onSubmitEditing={() => add()}
      />
      <Suggestions
        names={offeredMaterials(prices).filter((name) => !shown.includes(nameKey(name)))}
        typed={draft.fields.material}
        onChoose={add}
      />
      <Button label="Compare" look="filled" onPress={() => add()} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    ...framed,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    justifyContent: 'space-between',
    padding: 12,
  },
  own: { backgroundColor: tint.ink, borderColor: tint.ink },
});
