import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Entry } from '@/components/ui/entry';
import { Chevron } from '@/components/ui/icon';
import { Words } from '@/components/ui/words';
import type { Project } from '@/lib/model/project';
import { faultyPieces } from '@/lib/parts/cut-list';
import { quoteName, type PricedQuote } from '@/lib/quote/price-quote';
import { counted } from '@/lib/units/count';
import { writeMoney } from '@/lib/units/money-display';

import { useQuote } from './use-quote';

function stateOf(project: Project, { standing, lines, unpriced }: PricedQuote): string {
  const faulty = faultyPieces(project).length;
  if (faulty > 0) return `Without ${counted(faulty, 'unfinished piece')}`;
  if (unpriced.length > 0) return `${counted(unpriced.length, 'line')} with no price`;
  const outOfDate = lines.filter((line) => line.outOfDate).length;
  if (outOfDate > 0) return `${counted(outOfDate, 'line')} to check`;
  if (!project.quote) return 'Not saved yet';
  return standing === 'saved' ? `Saved as ${quoteName(project.quote)}` : 'Changed since it was saved';
}

/** The total as the drawing stands, and the way to the quote. */
export function RunningTotal({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation();
  const priced = useQuote(project);
  const total = writeMoney(priced.total, priced.currency);
  return (
    <Entry
      title="Quote"
      label={`Quote, ${total}`}
      detail={stateOf(project, priced)}
      trail={
        <>
          <Words as="title" tone="ink">
            {total}
          </Words>
          <Chevron />
        </>
      }
      onPress={() => navigation.navigate('Quote', { projectId: project.id })}
    />
  );
}
