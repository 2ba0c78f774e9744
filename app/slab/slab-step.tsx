import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { WizardPage, type StepProps } from '@/app/project/wizard-page';
import { PhotoSourceButtons } from '@/components/records/photo-source-buttons';
import { useAppDispatch } from '@/components/records/store-hooks';
import { StoredImage } from '@/components/records/stored-image';
import { useQuestions } from '@/components/sheets/questions';
import { IconButton } from '@/components/ui/button';
import { EmptyNote } from '@/components/ui/empty-note';
import { Entry, EntryGroup } from '@/components/ui/entry';
import { Words } from '@/components/ui/words';
import { space } from '@/constants/theme';
import { addSlab, deleteSlab } from '@/lib/data/project/slabs';
import type { PhotoSource } from '@/lib/data/storage/devices';
import type { Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import { isCalibrated, type SlabPhoto } from '@/lib/model/slab';
import { partsOf } from '@/lib/parts/cut-list';
import { layoutOf, slabName, troublesOf } from '@/lib/slab/layout';
import { sizeText } from '@/lib/units/length';

function SlabDetail({ project, slab }: { project: Project; slab: SlabPhoto }): ReactNode {
  if (!isCalibrated(slab)) return 'Not calibrated yet';
  const layout = layoutOf(partsOf(project), slab);
  const numbers = layout.map(({ number }) => number).join(', ') || 'nothing placed yet';
  return (
    <>
      {`${sizeText(slab.widthMm, slab.heightMm)} mm · ${numbers} `}
      <Words as="detail" tone="fault">
        {troublesOf(layout)}
      </Words>
    </>
  );
}

export function SlabStep({ project }: StepProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { confirm, report } = useQuestions();
  const open = ({ id }: SlabPhoto): void =>
    navigation.navigate('SlabLayout', { projectId: project.id, slabPhotoId: id });
  const add = async (source: PhotoSource): Promise<Outcome<unknown>> => {
    const added = await dispatch(addSlab(project.id, source));
    if (added.ok && added.value) open(added.value);
    return added;
  };
  const remove = async (slab: SlabPhoto): Promise<void> => {
    const message = 'Its photo and the positions on it are deleted. The pieces stay.';
    if (await confirm(`Delete ${slabName(slab)}?`, message)) report(await dispatch(deleteSlab(slab)));
  };
  return (
    <WizardPage project={project} step="slab">
      <PhotoSourceButtons onPick={add} />
      {project.slabPhotos.length === 0 ? (
        <EmptyNote text="Optional – photograph a slab square on, then lay the pieces on it to see where the veins fall" />
      ) : (
        <EntryGroup>
          {project.slabPhotos.map((slab) => (
            <Entry
              key={slab.id}
              title={slabName(slab)}
              detail={<SlabDetail project={project} slab={slab} />}
              lead={<StoredImage path={slab.photoUri} label="Slab photo" style={styles.photo} />}
              onPress={() => open(slab)}
              aside={
                <IconButton
                  icon="trash-2"
                  tone="fault"
                  label={`Delete ${slabName(slab)}`}
                  onPress={() => void remove(slab)}
                />
              }
            />
          ))}
        </EntryGroup>
      )}
    </WizardPage>
  );
}

const styles = StyleSheet.create({ photo: { width: 88, height: 52, borderRadius: space.xs } });
