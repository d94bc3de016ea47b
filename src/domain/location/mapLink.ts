const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = String.raw`${NUMBER},[\s+]*${NUMBER}`;

/** Each pattern captures latitude, then longitude. Markers come before viewport centres. */
const POSITION_PATTERNS = [
  `.*!3d${NUMBER}!4d${NUMBER}`,
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  `/maps/(?:place|search|dir/)/${PAIR}`,
  `[?&](?:ll|center)=${PAIR}`,
  // The viewport of a route is centred between its ends, at neither of them.
  `^(?!.*/maps/dir/).*/@${PAIR}`,
  String.raw`#map=[\d.]+/${NUMBER}/${NUMBER}`,
  String.raw`^geo:(?!0,0\?)${PAIR}`,
].map((source) => new RegExp(source, 'i'));

export function findMapLink(text: string): string | undefined {
  return /(?:https?:\/\/|geo:(?:[-\d.]+, )?|\b(?:[a-z]+\.)+[a-z]{2,}\/)\S+/i.exec(text)?.[0];
}

/** Returns the position in `link` as `lat, lon` text; undefined when it holds none. */
export function extractLinkPosition(link: string): string | undefined {
  const decodedLink = link.replace(/%2C/gi, ',').replace(/%20|%2B/gi, ' ');
  const match = POSITION_PATTERNS.map((pattern) => pattern.exec(decodedLink)).find(Boolean);
  return match ? `${match[1]}, ${match[2]}` : undefined;
}
