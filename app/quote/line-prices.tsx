import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TypeEntry } from '@/app/prices/type-entry';
import { useAppDispatch } from '@/components/records/store-hooks';
import { useQuestions } from '@/components/sheets/questions';
import { Button, IconButton } from '@/components/ui/button';
import { EntryGroup } from '@/components/ui/entry';
import { useSinglePress } from '@/components/ui/queued-events';
import { SearchBox } from '@/components/ui/search-box';
import { size } from '@/constants/theme';
import { addTypeLine } from '@/lib/data/quote/quoting';
import type { Project } from '@/lib/model/project';
import type { PricedLine, WorkingType } from '@/lib/model/quote';
import { chooseType } from '@/lib/quote/edits';
import { findPrices } from '@/lib/quote/offered';
import type { Rates } from '@/lib/quote/rates';
import type { PricedRow } from '@/lib/quote/rows';
import { describeType } from '@/lib/quote/wording';
import { typesFitting, typesOfKind } from '@/lib/quote/working-types';

import { useQuoteEdit } from './use-quote';

const MOST_FOUND = 8;

type Props = { project: Project; line: PricedLine; rows: PricedRow[]; rates: Rates; onDone: () => void };

/** The prices that a line can take in place of its own, or on top of it. Those made for other work are a tap further. */
export function LinePrices({ project, line, rows, rates, onDone }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { report } = useQuestions();
  const edit = useQuoteEdit(project.id);
  const [query, setQuery] = useState<string>();

  const add = useSinglePress(
    (type: WorkingType) => report(dispatch(addTypeLine(project.id, line.id, type))) && onDone(),
  );
  const types = typesOfKind(rates.prices, line.appliesTo).filter(rates.priceOf);
  const fitting = new Set(rows.flatMap((row) => typesFitting(row, types)));
  const near = types.filter((type) => fitting.has(type) || type.id === line.workingTypeId);
  const others = types.filter((type) => !near.includes(type));
  const isSettled =
    line.workingTypeId !== undefined && near.length === 1 && line.outOfDate?.overridden !== false;

  const entry = (type: WorkingType): ReactNode => {
    const chosen = type.id === line.workingTypeId;
    const addable = !chosen && fitting.has(type) && !type.slabMm && line.appliesTo !== 'manual';
    const choose = (): void =>
      void (((chosen && !line.outOfDate) || edit(chooseType(line.id, type))) && onDone());
    const aside = (
      <View style={styles.aside}>
        {addable && (
          <IconButton
            icon="plus"
            label={`Add ${describeType(type)} as a further line`}
            onPress={() => add(type)}
          />
        )}
      </View>
    );
    return (
      <TypeEntry
        key={type.id}
        type={type}
        currency={rates.currency}
        chosen={chosen}
        aside={line.workingTypeId && aside}
        onPress={choose}
      />
    );
  };
  return (
    <>
      {near.length > 0 && !isSettled && (
        <EntryGroup caption={line.workingTypeId ? 'Which price, or + to add one on top' : 'Which price'}>
          {near.map(entry)}
        </EntryGroup>
      )}
      {others.length > 0 && query === undefined && (
        <Button label="Use another price" icon="search" look="quiet" onPress={() => setQuery('')} />
      )}
      {query !== undefined && (
        <EntryGroup caption="Prices made for other stones or work">
          {others.length > MOST_FOUND && (
            <SearchBox label="Search prices" query={query} onChange={setQuery} />
          )}
          {findPrices(others, query).slice(0, MOST_FOUND).map(entry)}
        </EntryGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ aside: { width: size.touch } });
