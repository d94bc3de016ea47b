import type { BatteryOutlook, ChargeScenario } from '@/domain/advice/batteryOutlook';
import type { ShortfallOption } from '@/domain/advice/shortfallAdvice';
import { MS_PER_HOUR } from '@/domain/time/timeRange';
import type { Formatter } from '@/lib/format/formatter';
import { capitalizeText } from '@/lib/format/listText';
import { formatDayAndTime, formatTimeSpan } from '@/lib/format/timeText';

export type OutlookTextContext = {
  warningSoc: number;
  nowMs: number;
  tz: string;
  formatter: Formatter;
};

type RowText = { title: string; subtitle: string };

function describeShortfall(
  { lowAtMs }: ChargeScenario,
  context: OutlookTextContext,
): string | null {
  const { warningSoc, nowMs, tz, formatter } = context;
  if (lowAtMs === null) return null;
  if (lowAtMs === nowMs) return `already below ${warningSoc}%`;
  return `down to ${warningSoc}% ${formatDayAndTime(lowAtMs, nowMs, tz, formatter)}`;
}

/** Returns the outlook's answer, with the overcast result beside it. */
export function describeBatteryOutlook(
  { forecast, overcast }: BatteryOutlook,
  context: OutlookTextContext,
): RowText {
  const title = capitalizeText(describeShortfall(forecast, context) ?? 'enough sun for the week');
  if (forecast.lowAtMs === context.nowMs) {
    return { title, subtitle: 'Charge it soon to protect the battery' };
  }
  if (forecast.lowAtMs !== null && forecast.lowAtMs === overcast.lowAtMs) {
    return { title, subtitle: 'If overcast: no sooner' };
  }
  const overcastAnswer = describeShortfall(overcast, context) ?? 'still lasts the week';
  return { title, subtitle: `If overcast: ${overcastAnswer}` };
}

function describeOutcome({ outcome }: ShortfallOption, context: OutlookTextContext): string {
  const { warningSoc, nowMs, tz, formatter } = context;
  if (outcome.kind === 'sufficient') return `Keeps you above ${warningSoc}% all week.`;
  const timeText = formatDayAndTime(outcome.timeMs, nowMs, tz, formatter);
  if (outcome.kind === 'recovers') return `Back above ${warningSoc}% ${timeText}, for the week.`;
  return outcome.timeMs === nowMs
    ? 'Not enough by itself.'
    : `Not enough by itself: low ${timeText}.`;
}

export function describeShortfallOption(
  option: ShortfallOption,
  context: OutlookTextContext,
): RowText {
  const { nowMs, tz, formatter } = context;
  const outcomeText = describeOutcome(option, context);
  if (option.kind === 'load') {
    return { title: `Switch off ${option.load.name}`, subtitle: outcomeText };
  }
  if (option.kind === 'aim') {
    return {
      title: 'Aim your panels each day',
      subtitle: `Adds about ${formatter.formatEnergy(option.gainWhPerDay)} a day. ${outcomeText}`,
    };
  }
  const action = option.kind === 'generator' ? 'Run the generator' : 'Drive';
  const startText =
    option.firstRunMs === nowMs ? 'now' : formatDayAndTime(option.firstRunMs, nowMs, tz, formatter);
  return {
    title: `${action} ${formatTimeSpan(option.hoursPerDay * MS_PER_HOUR)} a day`,
    subtitle: `Start ${startText}. ${outcomeText}`,
  };
}
