import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';

import { UnitChoices } from '@/app/prices/unit-choices';
import { useAppDispatch } from '@/components/records/store-hooks';
import { useDraft } from '@/components/records/use-draft';
import { Sheet } from '@/components/sheets/sheet';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Entry, EntryGroup } from '@/components/ui/entry';
import { SavingBox, type SavingBoxHandle } from '@/components/ui/saving-box';
import { TextBox } from '@/components/ui/text-box';
import { Words } from '@/components/ui/words';
import { editQuote, priceLine } from '@/lib/data/quote/quoting';
import { accept, andThen } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import type { PricedLine } from '@/lib/model/quote';
import { overrideQuantity, resetQuantity, type QuoteEdit } from '@/lib/quote/edits';
import { KINDS } from '@/lib/quote/kinds';
import { partsIn } from '@/lib/quote/lines';
import { ratesOf } from '@/lib/quote/rates';
import { pricedRows, sourcesOf } from '@/lib/quote/rows';
import { describeOutOfDate, describeStone, writeDrawn } from '@/lib/quote/wording';
import { bestFits } from '@/lib/quote/working-types';
import { readQuantity } from '@/lib/units/money';
import { typedQuantity, UNIT_NAMES, writeQuantity } from '@/lib/units/money-display';

import { DeleteLine } from './delete-line';
import { LinePrices } from './line-prices';
import { SlabEstimate } from './slab-estimate';
import { useQuoteEdit, useTariff } from './use-quote';

type Props = { project: Project; line: PricedLine; onClose: () => void };

/** A line that follows the drawing: its price, its quantity, and where that comes from. */
export function DrawnLineSheet({ project, line, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const edit = useQuoteEdit(project.id);
  const tariff = useTariff();
  const quantityBox = useRef<SavingBoxHandle>(null);
  const draft = useDraft(`line:${project.id}:${line.rows[0]}`, { price: '', unit: line.unit });
  const [priceFault, setPriceFault] = useState<string>();

  const { id, appliesTo: kind, workingTypeId, unit, slabMm, lacks, outOfDate, overridden } = line;
  const { currency } = tariff.settings;
  const rates = ratesOf(project, tariff);
  const allRows = pricedRows(project, rates);
  const rows = allRows.filter((row) => line.rows.includes(row.id));
  const [first, sources] = [rows.at(0), sourcesOf(rows)];
  const isForeign = lacks && lacks !== 'count' && rates.currency !== currency;
  const needsPrice =
    first && lacks === 'price' && !isForeign && rows.some((row) => bestFits(row, tariff.prices).length === 0);

  const close = (): void => {
    draft.clear();
    onClose();
  };
  const done = (): void => {
    if (!quantityBox.current?.commit()) return;
    const typed = draft.latest();
    const priced =
      needsPrice && typed.price.trim()
        ? dispatch(priceLine(project.id, id, typed.price, typed.unit))
        : undefined;
    if (priced?.ok === false) setPriceFault(priced.reason);
    else close();
  };
  const setQuantity = (change: QuoteEdit): void => {
    quantityBox.current?.reset();
    edit(change);
  };

  return (
    <Sheet title={line.description} onClose={draft.fields.price.trim() ? done : close}>
      {outOfDate && (
        <Banner
          fault
          text={describeOutOfDate(line)}
          action={
            overridden
              ? { label: 'Keep mine', onPress: () => setQuantity(overrideQuantity(id, line.quantity)) }
              : undefined
          }
        />
      )}
      {isForeign && (
        <Banner
          fault
          text={`This quote is in ${rates.currency} and the price list is in ${currency}. Update the quote to price this line.`}
        />
      )}
      {needsPrice && kind === 'manual' && (
        <UnitChoices value={draft.fields.unit} onChoose={(chosen) => draft.change({ unit: chosen })} />
      )}
      {needsPrice && (
        <TextBox
          label={`Price per ${UNIT_NAMES[draft.fields.unit]}, ${currency}`}
          placeholder={`Kept for ${kind === 'area' ? describeStone(first.stone) : 'every stone'}`}
          inputMode="decimal"
          autoFocus
          value={draft.fields.price}
          fault={priceFault}
          onChangeText={(price) => {
            draft.change({ price });
            setPriceFault(undefined);
          }}
          onSubmitEditing={done}
        />
      )}
      {first && line.role === 'drawn' && (
        <LinePrices project={project} line={line} rows={rows} rates={rates} onDone={close} />
      )}
      {first && slabMm && <SlabEstimate parts={partsIn(first.stone, allRows)} slabMm={slabMm} />}
      <SavingBox
        ref={quantityBox}
        label={slabMm ? 'Slabs' : unit === 'piece' ? 'Quantity' : `Quantity, ${UNIT_NAMES[unit]}`}
        inputMode="decimal"
        selectTextOnFocus
        value={lacks === 'count' ? '' : typedQuantity(line.quantity)}
        restore={() => edit((now) => accept({ ...now, quoteLines: project.quoteLines }))}
        save={(typed) =>
          andThen(readQuantity(typed, unit), (quantity) =>
            dispatch(editQuote(project.id, overrideQuantity(id, quantity))),
          )
        }
      />
      {(overridden || outOfDate?.overridden) && (
        <Button
          label={
            line.drawn && !line.uncounted ? `Reset to the drawn ${writeDrawn(line)}` : 'Reset to the drawing'
          }
          icon="rotate-ccw"
          look="quiet"
          onPress={() => setQuantity(resetQuantity(id))}
        />
      )}
      <Button label="Done" look="filled" onPress={done} />
      {first && (
        <EntryGroup caption="From the drawing">
          {sources.map(({ piece, terms, quantity }) => (
            <Entry
              key={piece.id}
              title={piece.name}
              detail={terms}
              trail={<Words as="item">{writeQuantity(quantity, first.unit)}</Words>}
            />
          ))}
        </EntryGroup>
      )}
      <Words as="detail">
        {KINDS[kind].counts +
          (sources.length > 1 && unit !== 'piece' ? ' Pieces are added before rounding.' : '')}
      </Words>
      {tariff.prices.some((type) => type.id === workingTypeId) && (
        <Button
          label="Edit this price in the list"
          icon="tag"
          look="quiet"
          onPress={() => {
            close();
            navigation.navigate('PriceForm', { workingTypeId });
          }}
        />
      )}
      {line.role === 'further' && <DeleteLine projectId={project.id} line={line} onDeleted={close} />}
    </Sheet>
  );
}
