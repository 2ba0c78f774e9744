import { useState, type ReactNode } from 'react';

import { Entry, EntryGroup } from '@/components/ui/entry';
import { Chevron, Icon, type IconName } from '@/components/ui/icon';
import { FaultText, Words } from '@/components/ui/words';
import { contentOfDrawing } from '@/lib/data/sending/drawing-content';
import { writeMoment } from '@/lib/documents/dates';
import type { Client } from '@/lib/model/client';
import { holds, PAPER_OF, type HistoryEntry, type Item, type PaperKind } from '@/lib/model/history';
import type { Project } from '@/lib/model/project';
import { quoteName, type PricedQuote } from '@/lib/quote/price-quote';
import { joined } from '@/lib/units/text';

import { useHistory } from './use-package';

const SHOWN_AT_FIRST = 2;

const ICONS: Record<HistoryEntry['event'], IconName> = {
  sent: 'send',
  unconfirmed: 'help-circle',
  cancelled: 'x',
  exported: 'share',
  accepted: 'check',
  'taken-back': 'corner-up-left',
};

export function titleOf({ event, recipient }: HistoryEntry): string {
  const whom = recipient === 'client' ? 'the client' : 'production';
  return {
    sent: `Sent to ${whom}`,
    unconfirmed: `Perhaps sent to ${whom}`,
    cancelled: `Not sent to ${whom}`,
    exported: recipient === 'client' ? 'Picture exported' : 'DXF exported',
    accepted: 'Quote accepted',
    'taken-back': 'Acceptance taken back',
  }[event];
}

export const contentsOf = ({ items, drawing, quote }: HistoryEntry): string =>
  joined(
    ' · ',
    holds(items, 'drawing') && (drawing ? `Drawing revision ${drawing.revision}` : 'Unnumbered drawing'),
    holds(items, 'quote') && (quote ? `Quote ${quoteName(quote)}` : 'Quote'),
    items.some((item) => item.startsWith('photo')) && 'Photos',
    items.includes('sketches') && 'Sketches',
  );

export const whenAndWhere = ({ at, address }: HistoryEntry): string =>
  joined(' · ', writeMoment(at), address);

type Props = { project: Project; client: Client; priced: PricedQuote; onOpen: (entry: HistoryEntry) => void };

/** What went to whom and when, and whether what each of them has still stands. */
export function HistoryList({ project, client, priced, onOpen }: Props): ReactNode {
  const history = useHistory(project);
  const [whole, setWhole] = useState(false);
  if (!history?.ok) return history && <FaultText>{history.reason}</FaultText>;
  if (history.value.length === 0) return null;

  const { content } = contentOfDrawing({ project, client });
  const isTheirLatest = (entry: HistoryEntry, what: PaperKind | Item): boolean =>
    (entry.event === 'sent' || entry.event === 'exported') &&
    entry ===
      history.value.find(
        ({ event, recipient, items }) =>
          (event === 'sent' || event === entry.event) &&
          recipient === entry.recipient &&
          items.some((item) => item === what || PAPER_OF[item] === what),
      );
  const rows = history.value.map((entry) => {
    // A later picture does not bring the DXF at the saw up to date.
    const drawn = isTheirLatest(entry, 'drawing') || isTheirLatest(entry, 'dxf');
    const redrawn = drawn && (entry.drawing ? entry.drawing.content !== content : entry.outdated);
    const requoted =
      entry.quote &&
      isTheirLatest(entry, 'quote') &&
      (priced.standing !== 'saved' || entry.quote.revision !== project.quote?.revision);
    const unchanged = drawn && entry.drawing ? 'The drawing is as it was sent.' : '';
    const since = redrawn
      ? 'The drawing has changed since.'
      : requoted
        ? 'The quote has changed since.'
        : unchanged;
    return { entry, since, changed: redrawn || requoted };
  });
  const shown = rows.filter(({ changed }, index) => whole || changed || index < SHOWN_AT_FIRST);

  return (
    <EntryGroup caption="History">
      {shown.map(({ entry, since, changed }) => {
        const when = whenAndWhere(entry);
        const quiet = entry.event === 'sent' || entry.event === 'accepted' ? 'ink' : 'textFaint';
        return (
          <Entry
            key={entry.id}
            sentence
            title={titleOf(entry)}
            label={`${titleOf(entry)}, ${when}. ${contentsOf(entry)}. ${since}`.trim()}
            lead={
              <Icon name={changed ? 'alert-circle' : ICONS[entry.event]} tone={changed ? 'fault' : quiet} />
            }
            detail={
              <>
                {joined('\n', contentsOf(entry), when)}
                <Words as="detail" tone={changed ? 'fault' : 'ink'}>
                  {since && `\n${since}`}
                </Words>
              </>
            }
            trail={<Chevron />}
            onPress={() => onOpen(entry)}
          />
        );
      })}
      {shown.length < rows.length && (
        <Entry
          sentence
          title={`Show all ${rows.length}`}
          lead={<Icon name="chevron-down" tone="ink" />}
          onPress={() => setWhole(true)}
        />
      )}
    </EntryGroup>
  );
}
