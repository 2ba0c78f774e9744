import { useEffect, type ReactNode } from 'react';

import { holdLink } from '@/lib/data/laser/link';

import { useAppDispatch, useAppSelector } from '../records/store-hooks';

/** Keeps the remembered meter connected. With none, Bluetooth is left alone and no permission is asked for. */
export function LaserLink(): ReactNode {
  const dispatch = useAppDispatch();
  const meterId = useAppSelector((state) => state.settings.laserDeviceId);
  useEffect(() => (meterId ? dispatch(holdLink(meterId)) : undefined), [dispatch, meterId]);
  return null;
}
