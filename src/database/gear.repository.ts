import type {
  AltCharger,
  Battery,
  Gear,
  Load,
  Panel,
  PanelOrientation,
  Rig,
} from '@/domain/gear/gear.schema';
import type { SqlConnection } from '@/services/sql/sql.types';
import { replaceRows, selectRows, type Table } from './table';

const PANELS: Table<Panel> = {
  name: 'panels',
  columns: {
    id: 'plain',
    name: 'plain',
    ratedW: 'plain',
    type: 'plain',
    efficiencyLossPct: 'plain',
    isFixedMount: 'boolean',
    deployed: 'boolean',
    enabled: 'boolean',
  },
};

const BATTERIES: Table<Battery> = {
  name: 'batteries',
  columns: {
    id: 'plain',
    name: 'plain',
    chemistry: 'plain',
    capacityAh: 'plain',
    nominalV: 'plain',
    brand: 'plain',
    model: 'plain',
    bleDeviceId: 'plain',
    enabled: 'boolean',
  },
};

const LOADS: Table<Load> = {
  name: 'loads',
  columns: {
    id: 'plain',
    name: 'plain',
    avgW: 'plain',
    hoursPerDay: 'plain',
    startHour: 'plain',
    enabled: 'boolean',
  },
};

const CHARGERS: Table<AltCharger> = {
  name: 'chargers',
  columns: { id: 'plain', kind: 'plain', ratedA: 'plain', enabled: 'boolean' },
};

const RIGS: Table<Rig> = {
  name: 'rigs',
  columns: {
    id: 'plain',
    name: 'plain',
    panelIds: 'json',
    batteryIds: 'json',
    loadIds: 'json',
    chargerIds: 'json',
    active: 'boolean',
  },
};

/** Holds at most one row. */
const PANEL_ORIENTATION: Table<PanelOrientation> = {
  name: 'panelOrientation',
  columns: { azimuthDeg: 'plain', tiltDeg: 'plain', lat: 'plain', lon: 'plain' },
};

export async function readGear(sql: SqlConnection): Promise<Gear> {
  return {
    panels: await selectRows(sql, PANELS),
    batteries: await selectRows(sql, BATTERIES),
    loads: await selectRows(sql, LOADS),
    chargers: await selectRows(sql, CHARGERS),
    rigs: await selectRows(sql, RIGS),
    panelOrientation: (await selectRows(sql, PANEL_ORIENTATION)).at(0) ?? null,
  };
}

/** Rewrites each table whose part of `gear` is not the same object as in `storedGear`. */
export async function writeGear(sql: SqlConnection, gear: Gear, storedGear?: Gear): Promise<void> {
  const { panels, batteries, loads, chargers, rigs, panelOrientation } = gear;
  if (panels !== storedGear?.panels) await replaceRows(sql, PANELS, panels);
  if (batteries !== storedGear?.batteries) await replaceRows(sql, BATTERIES, batteries);
  if (loads !== storedGear?.loads) await replaceRows(sql, LOADS, loads);
  if (chargers !== storedGear?.chargers) await replaceRows(sql, CHARGERS, chargers);
  if (rigs !== storedGear?.rigs) await replaceRows(sql, RIGS, rigs);
  if (panelOrientation !== storedGear?.panelOrientation) {
    await replaceRows(sql, PANEL_ORIENTATION, panelOrientation ? [panelOrientation] : []);
  }
}
