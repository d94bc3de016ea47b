declare module 'magvar' {
  /** Returns the magnetic declination in degrees, east positive. */
  export function magvar(lat: number, lon: number, heightKm: number, date: Date): number;
}
