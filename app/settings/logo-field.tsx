import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { StoredImage } from '@/components/records/stored-image';
import { useQuestions } from '@/components/sheets/questions';
import { Button, IconButton } from '@/components/ui/button';
import { framed, space } from '@/constants/theme';
import { chooseLogo } from '@/lib/data/quote/logo';
import { settingsChanged } from '@/lib/data/settings';

export function LogoField(): ReactNode {
  const dispatch = useAppDispatch();
  const { confirm, report } = useQuestions();
  const logo = useAppSelector((state) => state.settings.logo);
  const choose = (): void => void dispatch(chooseLogo()).then(report);
  const remove = async (): Promise<void> => {
    if (await confirm('Delete the logo?', 'Saved quotes keep it.'))
      dispatch(settingsChanged({ logo: undefined }));
  };
  if (!logo) return <Button once label="Add a logo for quotes" icon="image" look="quiet" onPress={choose} />;
  return (
    <View style={styles.row}>
      <StoredImage path={logo.uri} label="Company logo" fit="contain" style={styles.logo} />
      <Button once grow label="Change logo" onPress={choose} />
      <IconButton icon="trash-2" tone="fault" label="Delete logo" onPress={() => void remove()} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  logo: { ...framed, width: 112, height: 56 },
});
