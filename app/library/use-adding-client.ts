import { useNavigation } from '@react-navigation/native';

import { useAppDispatch } from '@/components/records/store-hooks';
import { useQuestions } from '@/components/sheets/questions';
import { addDetails, saveClient, type ClientFields } from '@/lib/data/library/clients';
import { findSameClient } from '@/lib/data/library/search';
import { listRows } from '@/lib/data/storage/library';
import { joined } from '@/lib/units/text';

/** Adds a client, unless the user takes the one that the library already has. Either way, `onClient` gets its id. */
export function useAddingClient(
  onClient: (clientId: string) => void,
): (fields: ClientFields) => Promise<void> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { ask, report } = useQuestions();
  return async (fields) => {
    const rows = await dispatch(listRows('clients'));
    const known = findSameClient(rows.ok ? rows.value : [], fields);
    const takeKnown =
      known &&
      (await ask({
        title: `${known.name} is already a client`,
        message: joined(' · ', known.company, known.phone, known.email),
        answers: [
          { label: 'Use this client', value: true, look: 'filled' },
          { label: 'Add another client', value: false },
        ],
      }));
    // A second tap may have got here after the first has left the screen.
    if ((known && takeKnown === undefined) || !navigation.isFocused()) return;
    const client =
      known && takeKnown ? await dispatch(addDetails(known.id, fields)) : dispatch(saveClient(fields));
    if (client.ok) onClient(client.value.id);
    else report(client);
  };
}
