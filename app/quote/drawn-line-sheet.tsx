import { useRef, useState, type ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { useDraft } from '@/components/records/use-draft';
import { useQuestions } from '@/components/sheets/questions';
import { Sheet } from '@/components/sheets/sheet';
import { Button } from '@/components/ui/button';
import { Entry, EntryGroup } from '@/components/ui/entry';
import { SavingBox, type SavingBoxHandle } from '@/components/ui/saving-box';
import { TextBox } from '@/components/ui/text-box';
import { Words } from '@/components/ui/words';
import { editQuote, priceLine } from '@/lib/data/quote/quoting';
import { andThen } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import { cutList } from '@/lib/parts/cut-list';
import { chooseType, overrideQuantity, resetQuantity, type QuoteEdit } from '@/lib/quote/edits';
import { KINDS, type DrawnKind } from '@/lib/quote/kinds';
import { isAutomatic, type PricedLine } from '@/lib/quote/lines';
import { sourcesOf } from '@/lib/quote/quantities';
import { typesOfKind } from '@/lib/quote/working-types';
import { readQuantity } from '@/lib/units/money';
import { typedQuantity, UNIT_NAMES, writeQuantity } from '@/lib/units/money-display';

import { DeleteLine } from './delete-line';
import { TypeEntry } from './type-entry';

type Props = { project: Project; line: PricedLine; kind: DrawnKind; onClose: () => void };

/** A line that follows the drawing: its price, its quantity, and where that comes from. */
export function DrawnLineSheet({ project, line, kind, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { report } = useQuestions();
  const prices = useAppSelector((state) => state.prices);
  const currency = useAppSelector((state) => state.settings.currency);
  const quantityBox = useRef<SavingBoxHandle>(null);
  const draft = useDraft(`line:${project.id}:${line.id}`, { price: '' });
  const { price } = draft.fields;
  const [priceFault, setPriceFault] = useState<string>();

  const types = typesOfKind(prices, kind);
  const sources = sourcesOf(cutList(project), kind);
  const edit = (change: QuoteEdit): boolean => report(dispatch(editQuote(project.id, change)));
  const savePrice = (): void => {
    if (quantityBox.current?.commit() === false) return;
    const priced = dispatch(priceLine(line, price));
    if (!priced.ok) return setPriceFault(priced.reason);
    draft.clear();
    onClose();
  };
  const done = (): void => {
    if (price.trim()) savePrice();
    else if (quantityBox.current?.commit()) onClose();
  };

  return (
    <Sheet title={line.description} onClose={price.trim() ? savePrice : onClose}>
      {types.length === 0 ? (
        <TextBox
          label={`Price per ${UNIT_NAMES[line.unit]}, ${currency}`}
          placeholder="Also goes into your price list"
          inputMode="decimal"
          autoFocus
          value={price}
          fault={priceFault}
          onChangeText={(typed) => {
            draft.change({ price: typed });
            setPriceFault(undefined);
          }}
          onSubmitEditing={done}
        />
      ) : (
        (types.length > 1 || !line.workingTypeId) && (
          <EntryGroup caption="Which price">
            {types.map((type) => {
              const chosen = type.id === line.workingTypeId;
              const choose = (): void => {
                if (chosen || edit(chooseType(line.id, type))) onClose();
              };
              return <TypeEntry key={type.id} type={type} chosen={chosen} onPress={choose} />;
            })}
          </EntryGroup>
        )
      )}
      <SavingBox
        ref={quantityBox}
        label={line.unit === 'piece' ? 'Quantity' : `Quantity, ${UNIT_NAMES[line.unit]}`}
        inputMode="decimal"
        selectTextOnFocus
        value={typedQuantity(line.quantity)}
        restore={() =>
          edit(line.overridden ? overrideQuantity(line.id, line.quantity) : resetQuantity(line.id))
        }
        save={(typed) =>
          andThen(readQuantity(typed, line.unit), (quantity) =>
            dispatch(editQuote(project.id, overrideQuantity(line.id, quantity))),
          )
        }
      />
      {line.overridden && (
        <Button
          label={`Reset to the drawn ${writeQuantity(line.drawn ?? '0', line.unit)}`}
          icon="rotate-ccw"
          look="quiet"
          onPress={() => {
            quantityBox.current?.reset();
            edit(resetQuantity(line.id));
          }}
        />
      )}
      <Button label="Done" look="filled" onPress={done} />
      <EntryGroup caption="From the drawing">
        {sources.map(({ pieceId, name, terms, quantity }) => (
          <Entry
            key={pieceId}
            title={name}
            detail={terms}
            trail={<Words as="item">{writeQuantity(quantity, line.unit)}</Words>}
          />
        ))}
      </EntryGroup>
      <Words as="detail">
        {KINDS[kind].counts +
          (sources.length > 1 && line.unit !== 'piece' ? ' Pieces are added before rounding.' : '')}
      </Words>
      {!isAutomatic(line) && <DeleteLine line={line} onDeleted={onClose} />}
    </Sheet>
  );
}
