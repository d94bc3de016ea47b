import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { EnergyDay } from '@/domain/energy/energy.schema';
import { getChargeWh, getSourceWh, listCreditedSources } from '@/domain/energy/energyTotals';
import { SOURCE_LABELS } from '@/lib/format/gearText';
import { joinDetails } from '@/lib/format/listText';
import { useFormatter } from '@/lib/format/useFormatter';
import { useStackNavigation } from '@/lib/routes';
import { createStylesHook, radii, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Caption } from '@/shared/components/Caption';
import { ChartLegend } from '@/shared/components/charts/ChartLegend';
import { Divider } from '@/shared/components/Divider';
import { Touchable } from '@/shared/components/Touchable';
import { useDayTitle } from '../../hooks/useDayTitle';
import { PartialDayBadge } from './PartialDayBadge';

type Props = { day: EnergyDay; isFirst: boolean; isLast: boolean };

/** One row of the virtualized list. Together the rows look like one card. */
export function EnergyDayRow({ day, isFirst, isLast }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { formatEnergy, formatSignedNumber } = useFormatter();
  const title = useDayTitle(day.date);
  const sourceEntries = listCreditedSources(day).map((source) => ({
    label: `${SOURCE_LABELS[source]} ${formatEnergy(getSourceWh(day, source))}`,
    color: source,
  }));

  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <Divider />}
      <Touchable
        onPress={() => navigation.navigate('EnergyDay', { date: day.date })}
        style={styles.row}
      >
        <View style={styles.summary}>
          <View style={styles.details}>
            <View style={styles.titleRow}>
              <AppText variant="bodyStrong">{title}</AppText>
              <PartialDayBadge day={day} />
            </View>
            <ChartLegend entries={sourceEntries} />
          </View>
          <View style={styles.totals}>
            <AppText variant="bodyStrong" color="success">
              {formatSignedNumber(getChargeWh(day))} Wh
            </AppText>
            <Caption color="info">{formatEnergy(-day.drawWh)}</Caption>
          </View>
        </View>
        <Caption numberOfLines={3}>{joinDetails(day.rigName, day.gearTags.join(', '))}</Caption>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cell: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstCell: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: { gap: spacing.xs, paddingVertical: 14 },
  summary: { flexDirection: 'row', gap: spacing.sm },
  details: { flex: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  totals: { alignItems: 'flex-end', gap: spacing.xs },
}));
