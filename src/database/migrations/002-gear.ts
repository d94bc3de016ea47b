export const CREATE_GEAR = `
  CREATE TABLE panels (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    ratedW INTEGER NOT NULL,
    type TEXT NOT NULL,
    efficiencyLossPct REAL NOT NULL,
    isFixedMount INTEGER NOT NULL,
    deployed INTEGER NOT NULL,
    enabled INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE batteries (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    chemistry TEXT NOT NULL,
    capacityAh REAL NOT NULL,
    nominalV INTEGER NOT NULL,
    brand TEXT,
    model TEXT,
    bleDeviceId TEXT,
    enabled INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE loads (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    avgW REAL NOT NULL,
    hoursPerDay REAL NOT NULL,
    startHour INTEGER,
    enabled INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE chargers (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    ratedA REAL NOT NULL,
    enabled INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE rigs (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    panelIds TEXT NOT NULL,
    batteryIds TEXT NOT NULL,
    loadIds TEXT NOT NULL,
    chargerIds TEXT NOT NULL,
    active INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE panelOrientation (
    azimuthDeg REAL NOT NULL,
    tiltDeg REAL NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL
  ) STRICT;

  CREATE TABLE chargeRecords (
    batteryId TEXT PRIMARY KEY,
    readAtMs INTEGER NOT NULL,
    soc REAL NOT NULL,
    socAtMs INTEGER NOT NULL
  ) STRICT;
`;
