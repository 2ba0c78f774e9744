import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, tint } from '@/constants/theme';
import { openBluetoothSettings, watchRadio } from '@/lib/data/laser/link';
import { noticeOf } from '@/lib/data/laser/notice';
import { noticeDismissed } from '@/lib/data/laser/slice';

import { useAppDispatch, useAppSelector } from '../records/store-hooks';
import { Banner } from '../ui/banner';
import { IconButton } from '../ui/button';

/** Says why the laser cannot be used or trusted. Unless `lasting`, it can be dismissed. */
export function LaserBanner({ lasting }: { lasting?: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const laser = useAppSelector((state) => state.laser);
  useEffect(() => dispatch(watchRadio()), [dispatch]);
  const notice = noticeOf(laser);
  if (!notice || (!lasting && notice.text === laser.dismissed)) return null;
  const { text, fault, curedInSettings } = notice;
  const settings = { label: 'Settings', onPress: () => dispatch(openBluetoothSettings()) };
  return (
    <View style={[styles.row, fault && styles.fault]}>
      <View style={styles.banner}>
        <Banner text={text} fault={fault} action={curedInSettings ? settings : undefined} />
      </View>
      {!lasting && (
        <IconButton
          icon="x"
          tone="textSoft"
          label="Dismiss"
          onPress={() => dispatch(noticeDismissed(text))}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: tint.wash },
  fault: { backgroundColor: tint.faultWash },
  banner: { flex: 1 },
  dismiss: { marginLeft: -space.md },
});
