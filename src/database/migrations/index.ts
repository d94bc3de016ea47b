import { CREATE_SPOTS_AND_FORECASTS } from './001-spots-and-forecasts';
import { CREATE_GEAR } from './002-gear';
import { CREATE_ENERGY_HISTORY } from './003-energy-history';
import { CREATE_TRIPS } from './004-trips';

/** `PRAGMA user_version` counts the applied entries. Append only: never edit a released one. */
export const MIGRATIONS = [
  CREATE_SPOTS_AND_FORECASTS,
  CREATE_GEAR,
  CREATE_ENERGY_HISTORY,
  CREATE_TRIPS,
];
