import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { useAppDispatch } from '@/components/records/store-hooks';
import { useQuestions } from '@/components/sheets/questions';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Entry, EntryGroup } from '@/components/ui/entry';
import { Page } from '@/components/ui/page';
import { Words } from '@/components/ui/words';
import { inspectBackup, type Inspection } from '@/lib/data/backup/inspect';
import { restoreBackup } from '@/lib/data/backup/restore';
import { writeMoment } from '@/lib/documents/dates';
import type { Outcome } from '@/lib/model/outcome';
import { writeCount } from '@/lib/units/length';

import { QuotePrefixBox, usePickingBackup } from './backup-entries';
import { FileSummary } from './file-summary';
import { ProgressBar, useTasks } from './progress';

const NAMED_AT_A_TIME = 20;

function Differences({ differences }: Pick<Inspection, 'differences'>): ReactNode {
  const [shown, setShown] = useState(NAMED_AT_A_TIME);
  return (
    <EntryGroup caption={`Different on this phone · ${writeCount(differences.length)}`}>
      {differences.slice(0, shown).map(({ name, detail }, at) => (
        <Entry key={at} title={name} detail={detail} />
      ))}
      {shown < differences.length && (
        <Button label="Show more" look="quiet" onPress={() => setShown(shown + NAMED_AT_A_TIME)} />
      )}
    </EntryGroup>
  );
}

/** Checks a file, shows what it holds, and adds it to the library. */
export function RestoreScreen({ navigation, route }: RouteProps<'Restore'>): ReactNode {
  const { uri, name } = route.params;
  const dispatch = useAppDispatch();
  const { ask } = useQuestions();
  const { progress, run, cancel } = useTasks();
  const pickAnother = usePickingBackup((file) => navigation.replace('Restore', file));
  const [inspected, setInspected] = useState<Outcome<Inspection>>();
  const [restored, setRestored] = useState<Outcome<void>>();

  const inspect = useEffectEvent(() =>
    run('Checking the file', (task) => dispatch(inspectBackup(uri, task))),
  );
  useEffect(() => {
    const inspecting = inspect();
    void inspecting.then(setInspected);
    return () => void inspecting.then((found) => found.ok && found.value.close());
  }, []);

  // Going back in mid-restore cancels it, and stays to say how far it got.
  usePreventRemove(Boolean(progress && inspected), cancel);

  const page = { title: 'Restore from a file' };
  if (progress || !inspected)
    return (
      <Page {...page} bar={<Button grow label="Cancel" onPress={inspected ? cancel : navigation.goBack} />}>
        {progress && <ProgressBar {...progress} />}
      </Page>
    );
  if (!inspected.ok)
    return (
      <Page {...page} bar={<Button grow label="Choose another file" look="filled" onPress={pickAnother} />}>
        <Words as="title" role="heading" aria-level={2}>{`${name} cannot be restored`}</Words>
        <Banner fault text={inspected.reason} />
        <Words tone="textSoft">Nothing in your library has been changed.</Words>
      </Page>
    );

  const { counts, differences, remarks, projectName, madeAt, volume, tariff } = inspected.value;
  const title = projectName ?? (volume[1] > 1 ? `Library, file ${volume.join(' of ')}` : 'A whole library');
  const detail = `${name}\nMade ${writeMoment(madeAt)}`;
  if (restored?.ok)
    return (
      <Page
        {...page}
        bar={
          <>
            {volume[1] > 1 && <Button label="Next file" onPress={pickAnother} />}
            <Button
              grow
              label="Open the Library"
              look="filled"
              onPress={() => navigation.popTo('Home', { screen: 'Library' })}
            />
          </>
        }
      >
        <FileSummary title="Restored" detail={detail} counts={counts} />
        {tariff.settings && (
          <>
            <Words tone="textSoft">
              {`The phone that made it had ${tariff.settings.quotePrefix ? `the quote prefix ${tariff.settings.quotePrefix}` : 'no quote prefix'}. If it is still in use, give this one its own, so that no two quotes share a number.`}
            </Words>
            <QuotePrefixBox />
          </>
        )}
      </Page>
    );

  const restore = async (): Promise<void> => {
    const differing =
      differences.length === 0
        ? 'skip'
        : await ask<'skip' | 'replace'>({
            title:
              differences.length === 1
                ? `${differences[0].name}: skip or replace?`
                : `${writeCount(differences.length)} records differ: skip or replace?`,
            message:
              'Skip keeps what is on this phone. Replace takes what is in the file, and cannot be undone. Everything else is added either way.',
            answers: [
              { label: 'Skip', value: 'skip', look: 'filled' },
              { label: 'Replace', value: 'replace', look: 'danger' },
            ],
          });
    if (differing)
      setRestored(
        await run('Restoring', (task) => dispatch(restoreBackup(inspected.value, differing, task))),
      );
  };
  return (
    <Page {...page} bar={<Button grow label="Restore" look="filled" onPress={() => void restore()} />}>
      {restored && <Banner fault text={restored.reason} />}
      <FileSummary title={title} detail={detail} counts={counts} />
      {remarks.map((text) => (
        <Banner key={text} text={text} />
      ))}
      {differences.length > 0 ? (
        <Differences differences={differences} />
      ) : (
        <Words tone="textSoft">Whatever this phone lacks is added. Nothing on it is deleted.</Words>
      )}
    </Page>
  );
}
