import type { SkyCondition } from '@/domain/weather/skyCondition';

export const CLEAR_SKY_LABEL = 'Clear-sky estimate';

export const SKY_LABELS: Record<SkyCondition, string> = {
  clear: 'Clear',
  partlyCloudy: 'Some cloud',
  mostlyCloudy: 'Mostly cloudy',
  overcast: 'Overcast',
};

export const SKY_ICONS = {
  clear: 'sunny-outline',
  partlyCloudy: 'partly-sunny-outline',
  mostlyCloudy: 'cloud-outline',
  overcast: 'cloudy-outline',
} as const;

/** Names a period's sky, or its lack of a forecast; null when the sun does not rise. */
export function describeSky(period: {
  sky: SkyCondition | null;
  isClearSkyEstimate: boolean;
}): string | null {
  if (period.isClearSkyEstimate) return CLEAR_SKY_LABEL;
  return period.sky && SKY_LABELS[period.sky];
}
