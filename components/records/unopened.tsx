import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { keyOf, RECORD_KINDS, type RecordRef } from '@/lib/data/storage/records';

import { useAppSelector } from './store-hooks';
import { useDeleting } from './use-deleting';
import type { Opening } from './use-record';
import { Button } from '../ui/button';
import { EmptyNote } from '../ui/empty-note';
import { Page } from '../ui/page';

/** Stands in for a record's page while it is being read, and says why if it cannot be. */
export function Unopened({ collection, id, fault, retry }: RecordRef & Opening<unknown>): ReactNode {
  const navigation = useNavigation();
  const askToDelete = useDeleting();
  const cause = useAppSelector((state) => state.library.recordFaults[keyOf({ collection, id })]);
  const { noun } = RECORD_KINDS[collection];
  const remove = async (): Promise<void> => {
    if (await askToDelete(collection, id)) navigation.goBack();
  };
  return (
    <Page title={fault ? `No ${noun} to show` : 'Opening…'}>
      {fault && (
        <EmptyNote text={fault}>
          {cause === 'unread' && <Button label="Try again" look="filled" onPress={retry} />}
          {(cause === 'damaged' || cause === 'missing') && (
            <Button label={`Delete ${noun}`} look="danger" onPress={() => void remove()} />
          )}
        </EmptyNote>
      )}
    </Page>
  );
}
