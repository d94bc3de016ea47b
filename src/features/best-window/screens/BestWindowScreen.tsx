import type { ReactElement } from 'react';
import { WINDOW_DURATION_LIMITS, type WindowChoice } from '@/domain/settings/settings.schema';
import { useChargingWindows } from '@/hooks/useChargingWindows';
import { useSaveSettings, useSetting } from '@/hooks/useSetting';
import { formatDayName } from '@/lib/format/timeText';
import { useFormatter } from '@/lib/format/useFormatter';
import { Caption } from '@/shared/components/Caption';
import { Card } from '@/shared/components/Card';
import { CardHeader } from '@/shared/components/CardHeader';
import { ListCard } from '@/shared/components/ListCard';
import { OutlookRow } from '@/shared/components/OutlookRow';
import { Screen } from '@/shared/components/Screen';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { StackHeader } from '@/shared/components/StackHeader';
import { Stepper } from '@/shared/components/Stepper';
import { CustomWindowCard } from '../components/CustomWindowCard';
import { WindowCard } from '../components/WindowCard';

const DURATION_STEP_MINUTES = 30;
const MODE_OPTIONS = [
  { value: 'optimal', label: 'Optimal' },
  { value: 'custom', label: 'Custom' },
] as const;

export function BestWindowScreen(): ReactElement {
  const { formatExactNumber } = useFormatter();
  const choice = useSetting('windowChoice');
  const saveSettings = useSaveSettings();
  const { outlooks, nextWindow } = useChargingWindows();
  const [today, tomorrow] = outlooks;
  const leadingOutlook = nextWindow && nextWindow === tomorrow.window ? tomorrow : today;
  const maxEnergyWh = Math.max(...outlooks.map((outlook) => outlook.energyWh ?? 0));

  function changeChoice(changes: Partial<WindowChoice>): void {
    saveSettings({ windowChoice: { ...choice, ...changes } });
  }

  return (
    <Screen header={<StackHeader title="Best window" />}>
      <SegmentedControl
        label="Window"
        options={MODE_OPTIONS}
        value={choice.mode}
        onChange={(mode) => changeChoice({ mode })}
      />
      <WindowCard outlook={leadingOutlook} nextWindow={nextWindow} />
      {choice.mode === 'custom' ? (
        <CustomWindowCard choice={choice} onChange={changeChoice} />
      ) : (
        <Card>
          <Stepper
            label="Panels out for"
            text={formatExactNumber(choice.durationMinutes / 60)}
            unit={choice.durationMinutes === 60 ? 'hour' : 'hours'}
            value={choice.durationMinutes}
            step={DURATION_STEP_MINUTES}
            limits={WINDOW_DURATION_LIMITS}
            onChange={(durationMinutes) => changeChoice({ durationMinutes })}
          />
        </Card>
      )}
      <CardHeader
        title="3-day outlook"
        trailing={today.energyWh !== null && <Caption>Whole day, panels flat</Caption>}
      />
      <ListCard>
        {outlooks.map((outlook) => (
          <OutlookRow
            key={outlook.day.date}
            title={formatDayName(outlook.day.date, today.day.date)}
            outlook={outlook}
            maxEnergyWh={maxEnergyWh}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
