import { BIRDSVILLE, MUNGERANNIE } from './campsites';
import {
  BLANKET,
  createRigGear,
  FOLDING_PANEL,
  FRIDGE,
  GENERATOR,
  PAIRED_BATTERY,
} from './sampleGear';
import { createTripRecords } from './sampleTrips';
import type { Scenario } from './scenario';

const CAMPSITE = { ...BIRDSVILLE, name: 'Diamantina River Waterhole Campground 12' };

/** 40-character names and four-digit figures, for checking layouts. */
export const LONG_NAMES_SCENARIO: Scenario = {
  campsite: CAMPSITE,
  settings: { proUnlocked: true, briefingOn: true },
  historyDayCount: 3,
  gear: createRigGear(
    {
      panels: [
        { ...BLANKET, name: 'Enormous folding blanket from the market', ratedW: 2000 },
        { ...FOLDING_PANEL, ratedW: 2000 },
      ],
      batteries: [
        {
          ...PAIRED_BATTERY,
          name: 'Lithium bank beneath the caravan’s bench',
          capacityAh: 1000,
          nominalV: 48,
        },
      ],
      loads: [
        { ...FRIDGE, name: 'Reverse-cycle air conditioner in the van', avgW: 1250, startHour: 18 },
      ],
      chargers: [GENERATOR],
    },
    'Everything for the whole family at Xmas!',
  ),
  trips: [
    createTripRecords(1, { name: 'The long way round through the Outback 2', status: 'active' }, [
      { ...CAMPSITE, arrive: '2027-06-30', depart: '2027-07-03' },
      {
        ...MUNGERANNIE,
        name: 'Mungerannie Wetlands and Artesian Spring',
        arrive: '2027-07-03',
        depart: '2027-07-30',
      },
    ]),
  ],
  configureFakes({ bleTransport }) {
    bleTransport.monitors.jbd.reading = {
      soc: 100,
      volts: 53.2,
      amps: -123.4,
      temperaturesC: [38],
    };
  },
};
