export const CREATE_TRIPS = `
  CREATE TABLE trips (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    status TEXT NOT NULL,
    review TEXT
  ) STRICT;

  CREATE TABLE stops (
    id TEXT PRIMARY KEY,
    tripId TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    "order" INTEGER NOT NULL,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    tz TEXT NOT NULL,
    arrive TEXT NOT NULL,
    depart TEXT NOT NULL,
    notes TEXT NOT NULL DEFAULT ''
  ) STRICT;
`;
