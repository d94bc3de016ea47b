export const CREATE_SPOTS_AND_FORECASTS = `
  CREATE TABLE spots (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    tz TEXT NOT NULL,
    savedAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE forecasts (
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    fetchedAtMs INTEGER NOT NULL,
    requestedEndMs INTEGER NOT NULL,
    slices TEXT NOT NULL,
    PRIMARY KEY (lat, lon)
  ) STRICT;
`;
