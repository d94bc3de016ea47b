export const CREATE_ENERGY_HISTORY = `
  CREATE TABLE bmsSamples (
    timeMs INTEGER NOT NULL,
    batteryId TEXT NOT NULL,
    soc REAL NOT NULL,
    volts REAL NOT NULL,
    amps REAL NOT NULL,
    tempC REAL,
    PRIMARY KEY (timeMs, batteryId)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE energyDays (
    date TEXT PRIMARY KEY,
    lengthMinutes INTEGER NOT NULL,
    rigId TEXT NOT NULL,
    rigName TEXT NOT NULL,
    gearTags TEXT NOT NULL
  ) STRICT;

  CREATE TABLE energyHours (
    date TEXT NOT NULL REFERENCES energyDays (date) ON DELETE CASCADE,
    hour INTEGER NOT NULL,
    solarWh REAL NOT NULL,
    dcdcWh REAL NOT NULL,
    generatorWh REAL NOT NULL,
    alternatorWh REAL NOT NULL,
    otherWh REAL NOT NULL,
    drawWh REAL NOT NULL,
    observedMs REAL NOT NULL,
    darkMs REAL NOT NULL,
    PRIMARY KEY (date, hour)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE chargingRuns (
    kind TEXT NOT NULL,
    startMs INTEGER NOT NULL,
    endMs INTEGER NOT NULL,
    PRIMARY KEY (kind, startMs)
  ) STRICT;
`;
