import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';

import { SettingBox } from '@/components/records/setting-box';
import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { useQuestions } from '@/components/sheets/questions';
import { Entry } from '@/components/ui/entry';
import { Chevron, Icon } from '@/components/ui/icon';
import { pickBackup } from '@/lib/data/backup/inspect';
import type { PickedFile } from '@/lib/data/storage/devices';
import { writeMoment } from '@/lib/documents/dates';

export function usePickingBackup(onPicked: (file: PickedFile) => void): () => void {
  const dispatch = useAppDispatch();
  const { report } = useQuestions();
  // Both platforms refuse a second picker, which a double tap would ask for.
  const picking = useRef(false);
  return () => {
    if (picking.current) return;
    picking.current = true;
    void dispatch(pickBackup()).then((picked) => {
      picking.current = false;
      if (report(picked) && picked.ok && picked.value) onPicked(picked.value);
    });
  };
}

export function BackupEntries(): ReactNode {
  const navigation = useNavigation();
  const backedUpAt = useAppSelector((state) => state.settings.backedUpAt);
  const pick = usePickingBackup((file) => navigation.navigate('Restore', file));
  const trail = <Chevron />;
  return (
    <>
      <Entry
        title="Back up library"
        detail={backedUpAt ? `Last backup: ${writeMoment(backedUpAt)}` : 'No backup made on this phone yet'}
        lead={<Icon name="upload" />}
        trail={trail}
        onPress={() => navigation.navigate('Backup', {})}
      />
      <Entry
        title="Restore from a file"
        detail="A backup, or a shared project"
        lead={<Icon name="download" />}
        trail={trail}
        onPress={pick}
      />
    </>
  );
}

export function QuotePrefixBox(): ReactNode {
  return (
    <SettingBox
      field="quotePrefix"
      label="Quote prefix"
      placeholder="One for each phone: your initials"
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
