import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { PanelScene } from '@/shared/components/artwork/PanelScene';
import { Button } from '@/shared/components/Button';
import { ListRow, type ListRowProps } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import { useProStore, useServices } from '@/stores/context';
import { useStoreRequest } from '../hooks/useStoreRequest';
import { RestoreButton } from './RestoreButton';
import { StoreOutcomeNotice } from './StoreOutcomeNotice';

const BENEFITS: ListRowProps[] = [
  {
    icon: 'battery-charging-outline',
    title: 'Know if you will last the night',
    subtitle: 'Sundown and sunrise charge for your rig',
  },
  {
    icon: 'scan-outline',
    title: 'Line panels up exactly',
    subtitle: 'AR with sound and vibration',
  },
  {
    icon: 'bluetooth-outline',
    title: 'Read your battery live',
    subtitle: 'JBD and JK monitors, with daily history',
  },
  {
    icon: 'trail-sign-outline',
    title: 'Plan the whole trip',
    subtitle: 'Sun and battery outlook for every stop',
  },
];

export function UnlockSheet(): ReactElement | null {
  const { entitlements } = useServices();
  const isOpen = useProStore((state) => state.isUnlockSheetOpen);
  const closeUnlockSheet = useProStore((state) => state.closeUnlockSheet);
  const price = useProStore((state) => state.price);
  const purchaseProps = useStoreRequest('purchase');
  if (!isOpen) return null;

  const footer = (
    <>
      <StoreOutcomeNotice />
      {entitlements.hasStore && (
        <Button label={price ? `Unlock Pro for ${price}` : 'Unlock Pro'} {...purchaseProps} />
      )}
      <View style={styles.secondaryActions}>
        <RestoreButton />
        <Button variant="plain" label="Not now" onPress={closeUnlockSheet} />
      </View>
    </>
  );

  return (
    <Sheet title="Wattle Pro" isTitleHidden onClose={closeUnlockSheet} footer={footer}>
      <View style={styles.hero}>
        <View style={styles.heading}>
          <AppText role="heading" variant="title">
            Wattle Pro
          </AppText>
          <AppText color="textSecondary">Pay once. No subscription, no account.</AppText>
        </View>
        <PanelScene sky="clear" width={122} />
      </View>
      <View>
        {BENEFITS.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl, marginBottom: -spacing.sm },
  heading: { flex: 1, gap: 2 },
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
