import type { EnergyDayRecord, EnergyHour } from '@/domain/energy/energy.schema';
import { ZERO_TOTALS } from '@/domain/energy/energyTotals';
import { createSequence } from '@/domain/math/numbers';
import { getClearSkyIrradiance, getCloudTransmittance } from '@/domain/sun/irradiance';
import { getSunPosition } from '@/domain/sun/sunPosition';
import { addDays, getLocalDate, getTimeAtMinute, type LocalDate } from '@/domain/time/localTime';
import { MINUTES_PER_DAY, MS_PER_HOUR } from '@/domain/time/timeRange';
import { createFakeSlice } from '../fakes/weather.fake';
import { BIRDSVILLE } from './campsites';
import { SAMPLE_GEAR } from './sampleGear';

const PANEL_W_PER_IRRADIANCE = 0.27;
const LOAD_W = 24.17;

function createSampleHour(date: LocalDate, hour: number, ageDays: number): EnergyHour {
  const timeMs = getTimeAtMinute(date, hour * 60 + 30, BIRDSVILLE.tz);
  const clearSkyWPerM2 = getClearSkyIrradiance(getSunPosition(timeMs, BIRDSVILLE).altitudeDeg);
  const { cloudPct } = createFakeSlice(timeMs, BIRDSVILLE.lon);
  const netWh = PANEL_W_PER_IRRADIANCE * clearSkyWPerM2 * getCloudTransmittance(cloudPct) - LOAD_W;
  return {
    ...ZERO_TOTALS,
    hour,
    solarWh: Math.max(0, netWh),
    drawWh: Math.max(0, -netWh),
    dcdcWh: ageDays % 5 === 1 && hour === 9 ? 285 : 0,
    generatorWh: cloudPct > 90 && (hour === 16 || hour === 17) ? 215 : 0,
    observedMs: MS_PER_HOUR,
    darkMs: clearSkyWPerM2 > 0 ? 0 : MS_PER_HOUR,
  };
}

/** Returns `dayCount` continuously observed days at Birdsville that end at `nowMs`. */
export function createSampleHistory(nowMs: number, dayCount: number): EnergyDayRecord[] {
  const [rig] = SAMPLE_GEAR.rigs;
  return createSequence(1 - dayCount, 0).map((dayOffset) => {
    const date = addDays(getLocalDate(nowMs, BIRDSVILLE.tz), dayOffset);
    return {
      date,
      lengthMinutes: MINUTES_PER_DAY,
      rigId: rig.id,
      rigName: rig.name,
      gearTags: ['Blanket', 'Folding panel', 'House battery', 'Fridge', 'Lights'],
      hours: createSequence(0, 23)
        .filter((hour) => getTimeAtMinute(date, (hour + 1) * 60, BIRDSVILLE.tz) <= nowMs)
        .map((hour) => createSampleHour(date, hour, -dayOffset)),
    };
  });
}
