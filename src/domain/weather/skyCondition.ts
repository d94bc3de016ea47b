export const SKY_CONDITIONS = ['clear', 'partlyCloudy', 'mostlyCloudy', 'overcast'] as const;

export type SkyCondition = (typeof SKY_CONDITIONS)[number];

/** The cloud cover in % that represents each condition when the user chooses one. */
export const SKY_CLOUD_PCT: Record<SkyCondition, number> = {
  clear: 0,
  partlyCloudy: 40,
  mostlyCloudy: 75,
  overcast: 100,
};

export function getSkyCondition(cloudPct: number): SkyCondition {
  if (cloudPct < 20) return 'clear';
  if (cloudPct < 60) return 'partlyCloudy';
  if (cloudPct < 88) return 'mostlyCloudy';
  return 'overcast';
}
