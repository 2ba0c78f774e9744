import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type ReactNode } from 'react';

import { typeSetting, type TypedSetting } from '@/lib/data/settings';

import { useAppDispatch, useAppSelector } from './store-hooks';
import { SavingBox, type Committer } from '../ui/saving-box';
import type { TextBoxProps } from '../ui/text-box';

type Props = Omit<TextBoxProps, 'value'> & { field: TypedSetting; draftKey?: string };

export function SettingBox({ field, ...box }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.settings[field]);
  const input = useRef<Committer>(null);
  // On a phone, changing tabs neither blurs nor unmounts the field.
  useFocusEffect(useCallback(() => () => void input.current?.commit(), []));
  return (
    <SavingBox
      {...box}
      ref={input}
      value={String(value ?? '')}
      save={(typed) => dispatch(typeSetting(field, typed))}
    />
  );
}
