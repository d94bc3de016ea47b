import { useFocusEffect } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import type { TabRoutes } from '@/lib/routes';
import { BatteryScene } from '@/shared/components/artwork/BatteryScene';
import { CampScene } from '@/shared/components/artwork/CampScene';
import { GearScene } from '@/shared/components/artwork/GearScene';
import { PanelScene } from '@/shared/components/artwork/PanelScene';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { StackHeader } from '@/shared/components/StackHeader';
import { TabHeader } from '@/shared/components/TabHeader';
import { useProStore } from '@/stores/context';

type Preview = ComponentProps<typeof EmptyState> & { header: ReactElement };

const TAB_PREVIEWS: Partial<Record<keyof TabRoutes, Preview>> = {
  Battery: {
    header: <TabHeader title="Battery" subtitle="Live readings and daily history" />,
    illustration: <BatteryScene />,
    title: 'See inside your battery',
    message:
      'Pair a JBD or JK battery monitor and see what the sun, the drive and the generator each put in.',
  },
  Trips: {
    header: <TabHeader title="Trips" subtitle="Sun and battery at every stop" />,
    illustration: <CampScene />,
    title: 'Know before you leave',
    message: 'See at which stop the battery runs low, and keep notes on every campsite.',
  },
  Gear: {
    header: <TabHeader title="Your gear" subtitle="Panels, batteries and camp gear" />,
    illustration: <GearScene />,
    title: 'Figures for your own rig',
    message:
      'Add your panels, battery and fridge to see what you make and whether it lasts the night.',
  },
};

const STACK_PREVIEW: Preview = {
  header: <StackHeader title="Wattle Pro" />,
  illustration: <PanelScene sky="clear" />,
  title: 'This is part of Pro',
  message: 'Pay once. No subscription, no account.',
};

/** Says what Pro does on this screen, and opens the unlock sheet over it. */
export function LockedScreen({ tab }: { tab?: keyof TabRoutes }): ReactElement {
  const openUnlockSheet = useProStore((state) => state.openUnlockSheet);
  const { header, ...preview } = (tab && TAB_PREVIEWS[tab]) ?? STACK_PREVIEW;
  useFocusEffect(openUnlockSheet);

  return (
    <Screen
      header={header}
      footer={<Button icon="flash" label="Get Wattle Pro" onPress={openUnlockSheet} />}
    >
      <EmptyState {...preview} />
    </Screen>
  );
}
