import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { useSetting } from '@/hooks/useSetting';
import { useSunPhase } from '@/hooks/useSunPhase';
import { useTheme } from '@/lib/theme';
import { Screen } from '@/shared/components/Screen';
import { BatteryCard } from '../components/BatteryCard';
import { ConditionsCard } from '../components/ConditionsCard';
import { PanelsCard } from '../components/PanelsCard';
import { ProOfferCard } from '../components/ProOfferCard';
import { StalePositionNotice } from '../components/StalePositionNotice';
import { SunHeadline } from '../components/SunHeadline';
import { SunPathCard } from '../components/SunPathCard';
import { TodayHeader } from '../components/TodayHeader';
import { WeatherCard } from '../components/WeatherCard';
import { useManualRefresh } from '../hooks/useManualRefresh';

export function TodayScreen(): ReactElement {
  const { colors } = useTheme();
  const isPro = useSetting('proUnlocked');
  const { isSunUp } = useSunPhase();
  const refreshToday = useManualRefresh();
  const [isPulled, setIsPulled] = useState(false);

  async function handlePull(): Promise<void> {
    setIsPulled(true);
    await refreshToday();
    setIsPulled(false);
  }

  return (
    <Screen
      header={<TodayHeader onRefresh={refreshToday} />}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={handlePull}
          tintColor={colors.textSecondary}
        />
      }
    >
      <SunHeadline />
      <StalePositionNotice />
      {isSunUp && <ConditionsCard />}
      {isPro && isSunUp && <PanelsCard />}
      {isPro && <BatteryCard />}
      <SunPathCard />
      {isPro && !isSunUp && <PanelsCard />}
      {!isSunUp && <ConditionsCard />}
      <WeatherCard />
      {!isPro && <ProOfferCard />}
    </Screen>
  );
}
