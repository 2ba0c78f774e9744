import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '@/components/records/store-hooks';
import { Button } from '@/components/ui/button';
import { EmptyNote } from '@/components/ui/empty-note';
import { Words } from '@/components/ui/words';
import { space, tint } from '@/constants/theme';
import { explainFault, type ReadFault } from '@/lib/data/storage/documents';
import { openLibrary } from '@/lib/data/storage/start';

function StopPage({
  title,
  text,
  children,
}: {
  title: string;
  text: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View role="main" style={styles.page}>
      <Words as="title" role="heading">
        {title}
      </Words>
      <EmptyNote text={text}>{children}</EmptyNote>
    </View>
  );
}

export function LibraryUnavailable({ cause }: { cause: ReadFault | 'elsewhere' | 'barred' }): ReactNode {
  const dispatch = useAppDispatch();
  if (cause === 'barred')
    return (
      <StopPage
        title="No storage in this browser"
        text="Open the app at an https address or on localhost, and allow it to store data."
      />
    );
  return cause === 'elsewhere' ? (
    <StopPage
      title="Open in another tab"
      text="Carry on there, or close that tab and this one will take over."
    />
  ) : (
    <StopPage title="The library did not open" text={explainFault('The library', cause)}>
      {cause === 'unread' && (
        <Button label="Try again" look="filled" onPress={() => void dispatch(openLibrary())} />
      )}
    </StopPage>
  );
}

export function ScreenFailed({ onBack }: { onBack: () => void }): ReactNode {
  return (
    <StopPage
      title="Something went wrong"
      text="This screen could not be shown. What you have entered is kept."
    >
      <Button label="Back to the Library" look="filled" onPress={onBack} />
    </StopPage>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: tint.page,
  },
});
