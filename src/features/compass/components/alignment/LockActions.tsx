import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { usePowerSystem } from '@/hooks/usePowerSystem';
import { useSavePanelAim } from '@/hooks/useSavePanelAim';
import { useStackNavigation } from '@/lib/routes';
import { showToast } from '@/lib/toast';
import { Button } from '@/shared/components/Button';
import type { Alignment } from '../../alignment.types';

/** The buttons that appear after the first lock. */
export function LockActions({ readout }: Alignment): ReactElement | null {
  const navigation = useStackNavigation();
  const lockedAim = useStore(readout, (state) => state.lockedAim);
  const hasPortablePanel = usePowerSystem().portableW > 0;
  const savePanelAim = useSavePanelAim();

  async function saveAimAndClose(): Promise<void> {
    if (!(await savePanelAim(lockedAim))) return;
    showToast('Your estimates now use this aim.');
    navigation.goBack();
  }

  if (!lockedAim) return null;
  return (
    <>
      {hasPortablePanel && (
        <Button label="Use this aim in my estimates" onPress={saveAimAndClose} />
      )}
      <Button
        variant={hasPortablePanel ? 'secondary' : 'primary'}
        label="Done"
        onPress={() => navigation.goBack()}
      />
    </>
  );
}
