import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { StoneFields } from '@/components/records/stone-fields';
import { useAppDispatch } from '@/components/records/store-hooks';
import { useDeleting } from '@/components/records/use-deleting';
import { useQuestions } from '@/components/sheets/questions';
import { Button, IconButton } from '@/components/ui/button';
import { Entry, EntryGroup } from '@/components/ui/entry';
import { Chevron, Icon } from '@/components/ui/icon';
import { Pair } from '@/components/ui/pair';
import { Picker } from '@/components/ui/picker';
import { SavingBox } from '@/components/ui/saving-box';
import { changeProject } from '@/lib/data/project/change-project';
import { setFolder, setKind, setSiteAddress, setStone, setTitle } from '@/lib/data/project/project-info';
import type { Outcome } from '@/lib/model/outcome';
import { KIND_NAMES, projectSchema, type Project } from '@/lib/model/project';
import { joined } from '@/lib/units/text';

import { WizardPage, type StepProps } from './wizard-page';

const KINDS = projectSchema.shape.kind.options.map((value) => ({ value, label: KIND_NAMES[value] }));
const FOLDERS = [
  { value: 'working', label: 'Working' },
  { value: 'contract', label: 'Contract' },
] as const;

export function InfoStep({ project, client }: StepProps): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { report } = useQuestions();
  const askToDelete = useDeleting();
  const edit = (change: (project: Project) => Outcome<Project>): Outcome<Project> =>
    dispatch(changeProject(project.id, change));
  const remove = async (): Promise<void> => {
    if (await askToDelete('projects', project.id, project.title)) navigation.goBack();
  };
  return (
    <WizardPage
      project={project}
      step="info"
      actions={
        <IconButton icon="trash-2" tone="fault" label="Delete project" onPress={() => void remove()} />
      }
    >
      <SavingBox
        label="Title"
        selectTextOnFocus
        value={project.title}
        save={(typed) => edit(setTitle(typed))}
      />
      <Pair>
        <Picker
          label="Type"
          choices={KINDS}
          value={project.kind}
          onChoose={(kind) => report(edit(setKind(kind)))}
        />
        <Picker
          label="Folder"
          choices={FOLDERS}
          value={project.folder}
          onChoose={(folder) => report(edit(setFolder(folder)))}
        />
      </Pair>
      <StoneFields own={project} save={(stone) => edit(setStone(stone))} />
      <SavingBox
        multiline
        label="Site address"
        autoCapitalize="words"
        value={project.siteAddress ?? ''}
        save={(typed) => edit(setSiteAddress(typed))}
      />
      <EntryGroup caption="Client">
        <Entry
          title={client.name}
          label={`Edit client ${client.name}`}
          detail={joined(' · ', client.phone, client.email) || 'Add a phone number or e-mail address'}
          lead={<Icon name="user" />}
          trail={<Chevron />}
          onPress={() => navigation.navigate('ClientForm', { clientId: client.id })}
        />
        <Entry
          title="Move to another client"
          lead={<Icon name="corner-up-right" />}
          trail={<Chevron />}
          onPress={() => navigation.navigate('MoveProject', { projectId: project.id })}
        />
      </EntryGroup>
      <Button
        label="Share as a file"
        icon="share"
        onPress={() => navigation.navigate('Backup', { projectId: project.id })}
      />
    </WizardPage>
  );
}
