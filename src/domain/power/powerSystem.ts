import { getPanelIrradiance, type PanelAim } from '../aim/panelAim';
import { getBatteryBank, type BatteryBank } from '../battery/batteryBank';
import { arePanelsPacked, getActiveGear } from '../gear/activeGear';
import type { Gear, Panel } from '../gear/gear.schema';
import type { GearItems } from '../gear/gearCollections';
import { sumBy } from '../math/numbers';
import type { SolarConditions } from '../sun/solarConditions';
import { buildLoadProfile, type LoadProfile } from './loadProfile';

/** The irradiance at which a panel delivers its rated power. */
export const RATED_IRRADIANCE_W_PER_M2 = 1000;

/** The active gear, reduced to the figures that the calculations use. */
export type PowerSystem = GearItems & {
  /** Rated watts after losses. */
  portableW: number;
  fixedW: number;
  isPacked: boolean;
  /** The aim of the portable panels; null when they lie flat. */
  aim: PanelAim | null;
  loadProfile: LoadProfile;
  bank: BatteryBank | null;
};

function getDeratedW({ ratedW, efficiencyLossPct }: Panel): number {
  return ratedW * (1 - efficiencyLossPct / 100);
}

export function getPowerSystem(gear: Gear): PowerSystem {
  const activeGear = getActiveGear(gear);
  const { panels, batteries, loads } = activeGear;
  return {
    ...activeGear,
    portableW: sumBy(panels, (panel) => (panel.isFixedMount ? 0 : getDeratedW(panel))),
    fixedW: sumBy(panels, (panel) => (panel.isFixedMount ? getDeratedW(panel) : 0)),
    isPacked: arePanelsPacked(panels),
    aim: gear.panelOrientation,
    loadProfile: buildLoadProfile(loads),
    bank: getBatteryBank(batteries),
  };
}

/** Returns `system` with its portable panels out, at `aim` or flat. */
export function deployPanels<System extends PowerSystem>(
  system: System,
  aim: PanelAim | null = null,
): System {
  return { ...system, isPacked: false, aim };
}

/** Returns the output of the deployed panels in watts. Fixed panels lie flat. */
export function getSolarW(system: PowerSystem, conditions: SolarConditions): number {
  if (conditions.irradianceWPerM2 === 0) return 0;
  const portableIrradiance = system.isPacked ? 0 : getPanelIrradiance(conditions, system.aim);
  return (
    (system.portableW * portableIrradiance + system.fixedW * conditions.irradianceWPerM2) /
    RATED_IRRADIANCE_W_PER_M2
  );
}
