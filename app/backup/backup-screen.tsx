import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { useAppDispatch } from '@/components/records/store-hooks';
import { useQuestions } from '@/components/sheets/questions';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Entry, EntryGroup } from '@/components/ui/entry';
import { Icon } from '@/components/ui/icon';
import { Page } from '@/components/ui/page';
import { Words } from '@/components/ui/words';
import { planBackup, writeBackup, type BackupPlan } from '@/lib/data/backup/back-up';
import { sharePackedFile } from '@/lib/data/sending/outbox';
import { settingsChanged } from '@/lib/data/settings';
import { writeBytes } from '@/lib/documents/file-names';
import type { PackedFile } from '@/lib/model/history';

import { FileSummary } from './file-summary';
import { ProgressBar, useTasks } from './progress';

type Made = { plan: BackupPlan; volume: number; file: PackedFile };

/** Writes the library, or one project, and hands each ZIP to the share sheet in turn. */
export function BackupScreen({ navigation, route }: RouteProps<'Backup'>): ReactNode {
  const { projectId } = route.params;
  const dispatch = useAppDispatch();
  const { report } = useQuestions();
  const { progress, run } = useTasks();
  const [made, setMade] = useState<Made>();
  const [fault, setFault] = useState<string>();

  const share = async (file: PackedFile): Promise<void> => void report(await dispatch(sharePackedFile(file)));
  const write = async (plan: BackupPlan, volume: number): Promise<void> => {
    const label =
      plan.volumes.length > 1 ? `Writing file ${volume} of ${plan.volumes.length}` : 'Writing the file';
    const file = await run(label, (task) => dispatch(writeBackup(plan, volume, task)));
    setFault(file.ok ? undefined : file.reason);
    if (!file.ok || !navigation.isFocused()) return;
    setMade({ plan, volume, file: file.value });
    await share(file.value);
  };
  const start = (): Promise<void> =>
    run('Gathering the records', (task) => dispatch(planBackup(task, projectId))).then((plan) =>
      plan.ok ? write(plan.value, 1) : setFault(plan.reason),
    );
  const writeNext = (): Promise<void> => (made ? write(made.plan, made.volume + 1) : start());
  const begin = useEffectEvent(start);
  useEffect(() => void begin(), []);

  const page = { title: projectId ? 'Share as a file' : 'Back up library' };
  if (progress || !(made || fault))
    return (
      <Page {...page} bar={<Button grow label="Cancel" onPress={navigation.goBack} />}>
        {progress && <ProgressBar {...progress} />}
      </Page>
    );
  if (fault || !made)
    return (
      <Page {...page} bar={<Button grow label="Try again" look="filled" onPress={() => void writeNext()} />}>
        <Banner fault text={fault ?? ''} />
      </Page>
    );

  const { plan, volume, file } = made;
  const more = volume < plan.volumes.length;
  // A share sheet does not say whether the file went anywhere, so the date is set on the user's word.
  const leave = (): void => {
    if (!projectId) dispatch(settingsChanged({ backedUpAt: plan.index.madeAt }));
    navigation.goBack();
  };
  const which = plan.volumes.length > 1 ? `file ${volume} of ${plan.volumes.length}` : 'the file';
  return (
    <Page
      {...page}
      bar={
        <>
          <Button label="Share again" onPress={() => void share(file)} />
          {more ? (
            <Button grow label="Yes, next file" look="filled" onPress={() => void writeNext()} />
          ) : (
            <Button grow label={projectId ? 'Done' : 'Yes, it is saved'} look="filled" onPress={leave} />
          )}
        </>
      }
    >
      <FileSummary
        title={projectId ? 'The file is ready' : `Did you save ${which}?`}
        detail={`${file.name} · ${writeBytes(file.bytes)}`}
        counts={plan.counts}
      />
      {plan.leftOut.length > 0 && (
        <EntryGroup caption="Left out">
          {plan.leftOut.map((text) => (
            <Entry key={text} sentence title={text} lead={<Icon name="alert-triangle" tone="fault" />} />
          ))}
        </EntryGroup>
      )}
      <Words tone="textSoft">
        {projectId
          ? 'On the other phone, open Settings and choose “Restore from a file”. It holds your prices and notes, so it is not for the client.'
          : 'Keep it away from this phone: in a cloud drive or on a computer. “Restore from a file” in Settings brings it back on any phone.'}
      </Words>
    </Page>
  );
}
