import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '@/lib/theme';
import { BatteryScene } from '@/shared/components/artwork/BatteryScene';
import { EmptyState } from '@/shared/components/EmptyState';
import { Hint } from '@/shared/components/Hint';
import { LoadingCard } from '@/shared/components/LoadingCard';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { ScreenBackdrop } from '@/shared/components/ScreenBackdrop';
import { useHistoryPages } from '../../hooks/useHistoryPages';
import { AverageCard } from './AverageCard';
import { EnergyDayRow } from './EnergyDayRow';

const RECORDING_NOTE = 'Wattle records while it’s open and a monitor is connected.';

export function HistoryView({ header }: { header: ReactNode }): ReactElement {
  const { days, hasFailed, loadNextPage } = useHistoryPages();

  if (!days?.length) {
    return (
      <Screen header={header}>
        {hasFailed && (
          <Notice tone="danger" message="Your history couldn’t be read. Close and reopen Wattle." />
        )}
        {!days && !hasFailed && <LoadingCard />}
        {days && (
          <EmptyState
            illustration={<BatteryScene />}
            title="No history yet"
            message={RECORDING_NOTE}
          />
        )}
      </Screen>
    );
  }

  return (
    <ScreenBackdrop>
      {header}
      <FlatList
        testID="history-list"
        data={days}
        keyExtractor={(day) => day.date}
        renderItem={({ item, index }) => (
          <EnergyDayRow day={item} isFirst={index === 0} isLast={index === days.length - 1} />
        )}
        initialNumToRender={5}
        onEndReached={loadNextPage}
        ListHeaderComponent={<AverageCard recentDays={days} />}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={<Hint icon="information-circle-outline" text={RECORDING_NOTE} />}
        ListFooterComponentStyle={styles.footer}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </ScreenBackdrop>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gutter,
  },
  header: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
});
