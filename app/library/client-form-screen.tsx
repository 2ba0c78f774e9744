import { useState, type ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { useAppDispatch } from '@/components/records/store-hooks';
import { Unopened } from '@/components/records/unopened';
import { useDiscardGuard, useDraft } from '@/components/records/use-draft';
import { useRecord } from '@/components/records/use-record';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { EMAIL_INPUT, TextBox, type TextBoxProps } from '@/components/ui/text-box';
import { CLIENT_READERS, saveClient, type ClientFields } from '@/lib/data/library/clients';
import type { Client } from '@/lib/model/client';

import { useAddingClient } from './use-adding-client';

const FIELDS: ({ field: keyof ClientFields } & TextBoxProps)[] = [
  { field: 'name', label: 'Name', autoCapitalize: 'words', autoCorrect: false },
  { field: 'company', label: 'Company', autoCapitalize: 'words', autoCorrect: false },
  { field: 'phone', label: 'Phone', inputMode: 'tel' },
  { field: 'email', label: 'E-mail', ...EMAIL_INPUT },
  { field: 'notes', label: 'Notes', multiline: true },
];

const BLANK = { name: '', company: '', phone: '', email: '', notes: '' };

type Props = { stored?: Client; navigation: RouteProps<'ClientForm'>['navigation'] };

function ClientForm({ stored, navigation }: Props): ReactNode {
  const clientId = stored?.id;
  const dispatch = useAppDispatch();
  const draft = useDraft(`client:${clientId ?? 'new'}`, { ...BLANK, ...stored });
  const [tried, setTried] = useState(false);
  const { isDone, leave } = useDiscardGuard(draft, 'Leave without saving?');

  const faultOf = (field: keyof ClientFields): string | undefined => {
    const read = CLIENT_READERS[field](draft.fields[field]);
    return tried && !read.ok ? read.reason : undefined;
  };
  const add = useAddingClient((id) => leave(() => navigation.replace('Client', { clientId: id })));
  const save = (): void => {
    const typed = draft.latest();
    const sound = FIELDS.every(({ field }) => CLIENT_READERS[field](typed[field]).ok);
    if (isDone()) return;
    setTried(!sound);
    if (!sound) return;
    if (!clientId) void add(typed);
    else if (dispatch(saveClient(typed, clientId)).ok) leave(navigation.goBack);
  };

  return (
    <Page
      title={clientId ? 'Edit client' : 'New client'}
      bar={<Button grow label="Save client" look="filled" onPress={save} />}
    >
      {FIELDS.map(({ field, ...box }) => (
        <TextBox
          key={field}
          {...box}
          autoFocus={field === 'name' && !clientId}
          value={draft.fields[field]}
          fault={faultOf(field)}
          onChangeText={(text) => draft.change({ [field]: text })}
        />
      ))}
    </Page>
  );
}

export function ClientFormScreen({ navigation, route }: RouteProps<'ClientForm'>): ReactNode {
  const { clientId } = route.params;
  const opening = useRecord('clients', clientId);
  return clientId && !opening.record ? (
    <Unopened collection="clients" id={clientId} {...opening} />
  ) : (
    <ClientForm stored={opening.record} navigation={navigation} />
  );
}
