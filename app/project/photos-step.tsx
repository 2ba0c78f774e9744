import { format } from 'date-fns';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ViewToken } from 'react-native';

import { FiledSketches } from '@/app/sketch/sketch-entries';
import { PhotoSourceButtons } from '@/components/records/photo-source-buttons';
import { useAppDispatch } from '@/components/records/store-hooks';
import { StoredImage } from '@/components/records/stored-image';
import { useQuestions } from '@/components/sheets/questions';
import { Sheet } from '@/components/sheets/sheet';
import { IconButton } from '@/components/ui/button';
import { EmptyNote } from '@/components/ui/empty-note';
import { SavingBox } from '@/components/ui/saving-box';
import { Tap } from '@/components/ui/tap';
import { useStable } from '@/components/ui/use-stable';
import { Words } from '@/components/ui/words';
import { size, space, tint } from '@/constants/theme';
import { addPhotos, captionPhoto, deletePhoto, movePhoto } from '@/lib/data/project/photos';
import type { Photo } from '@/lib/model/photo';

import { WizardPage, type StepProps } from './wizard-page';

const IN_VIEW = { itemVisiblePercentThreshold: 90 };

type Props = { photo: Photo; number: number; last: boolean; onView: () => void };

function PhotoEntry({ photo, number, last, onView }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { confirm, report } = useQuestions();
  const move = (by: 1 | -1): void => void report(dispatch(movePhoto(photo.projectId, photo.id, by)));
  const remove = async (): Promise<void> => {
    if (await confirm(`Delete photo ${number}?`, photo.caption)) report(await dispatch(deletePhoto(photo)));
  };
  return (
    <View style={styles.entry}>
      <Tap label={`View photo ${number}`} onPress={onView}>
        <StoredImage path={photo.uri} label={`Photo ${number}`} style={styles.small} />
      </Tap>
      <View style={styles.beside}>
        <SavingBox
          label={`Caption ${number}`}
          value={photo.caption ?? ''}
          save={(typed) => dispatch(captionPhoto(photo.projectId, photo.id, typed))}
        />
        <View style={styles.tools}>
          <Words as="detail" style={styles.beside}>
            {format(photo.takenAt, 'd MMM')}
          </Words>
          <IconButton
            icon="arrow-up"
            label={`Move photo ${number} up`}
            disabled={number === 1}
            onPress={() => move(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move photo ${number} down`}
            disabled={last}
            onPress={() => move(1)}
          />
          <IconButton
            icon="trash-2"
            tone="fault"
            label={`Delete photo ${number}`}
            onPress={() => void remove()}
          />
        </View>
      </View>
    </View>
  );
}

export function PhotosStep({ project }: StepProps): ReactNode {
  const dispatch = useAppDispatch();
  const [viewed, setViewed] = useState<Photo>();
  const list = useRef<FlatList<Photo>>(null);
  // New photos come last. A long list learns its length as it scrolls, so it goes on until it has reached them.
  const seen = useRef(project.photos.length);
  const showNewPhotos = (): void => {
    seen.current = Math.min(seen.current, project.photos.length);
    if (seen.current < project.photos.length) list.current?.scrollToEnd({ animated: false });
  };
  const noteSeen = useStable(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    seen.current = Math.max(seen.current, ...viewableItems.map(({ index }) => (index ?? 0) + 1));
  });
  return (
    <>
      <WizardPage project={project} step="photos" body="list">
        <View style={styles.sources}>
          <PhotoSourceButtons onPick={(source) => dispatch(addPhotos(project.id, source))} />
        </View>
        <FlatList
          ref={list}
          onContentSizeChange={showNewPhotos}
          onLayout={showNewPhotos}
          viewabilityConfig={IN_VIEW}
          onViewableItemsChanged={noteSeen}
          ListHeaderComponent={<FiledSketches ownerId={project.id} />}
          data={project.photos}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <PhotoEntry
              photo={item}
              number={index + 1}
              last={index === project.photos.length - 1}
              onView={() => setViewed(item)}
            />
          )}
          ListEmptyComponent={
            <EmptyNote text="No photos yet – show production the walls, the units and the way in" />
          }
          windowSize={5}
          // Android takes the focus from a field whose row is clipped by the keyboard.
          removeClippedSubviews={false}
          keyboardShouldPersistTaps="handled"
        />
      </WizardPage>
      {viewed && (
        <Sheet title={viewed.caption ?? 'Photo'} onClose={() => setViewed(undefined)}>
          <StoredImage
            path={viewed.uri}
            label={viewed.caption ?? 'Photo'}
            style={{ aspectRatio: viewed.widthPx / viewed.heightPx }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sources: { paddingVertical: space.md },
  entry: {
    flexDirection: 'row',
    gap: 12,
    paddingTop: 12,
    paddingBottom: space.sm,
    borderTopWidth: size.hairline,
    borderColor: tint.hairline,
  },
  small: { width: 108, height: 108, borderRadius: size.corner },
  beside: { flex: 1 },
  tools: { flexDirection: 'row', alignItems: 'center' },
});
