import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { useQuestions } from '@/components/sheets/questions';
import { Banner } from '@/components/ui/banner';
import { refreshLibrary } from '@/lib/data/storage/library';
import type { Single } from '@/lib/data/storage/slice';
import { startAfresh } from '@/lib/data/storage/start';

const RETRY_MS = 10_000;
const SINGLES: Single[] = ['prices', 'settings'];

/** Says so, above every screen, while anything is not being saved, and keeps trying. */
export function SaveWatch(): ReactNode {
  const dispatch = useAppDispatch();
  const { confirm, report } = useQuestions();
  const saveFailed = useAppSelector((state) => state.library.saveFailed);
  const lost = useAppSelector((state) => SINGLES.find((single) => state.library.singleFaults[single]));

  // Leaving the app may be the last chance to save, and coming back to it may follow making room.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void dispatch(refreshLibrary()));
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (!saveFailed) return;
    const timer = setInterval(() => void dispatch(refreshLibrary()), RETRY_MS);
    return () => clearInterval(timer);
  }, [dispatch, saveFailed]);

  const replace = async (single: Single): Promise<void> => {
    const message = `The ${single} that you see now are saved from here on. A copy of the damaged data is kept.`;
    if (await confirm(`Start the ${single} afresh?`, message, 'Start afresh'))
      report(await dispatch(startAfresh(single)));
  };

  if (saveFailed)
    return (
      <Banner
        fault
        text="Not saved. The device may be full: free some space, and do not close the app."
        action={{ label: 'Try again', onPress: () => void dispatch(refreshLibrary()) }}
      />
    );
  return (
    lost && (
      <Banner
        fault
        text={`The stored ${lost} are damaged. Changes to them are not being saved.`}
        action={{ label: 'Start afresh', onPress: () => void replace(lost) }}
      />
    )
  );
}
