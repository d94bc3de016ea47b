import { parseAngle, type ParsedAngle } from './angleParser';
import type { Coordinates } from './coordinates';
import { extractLinkPosition, findMapLink } from './mapLink';

export type CoordinateErrorCode =
  | 'empty'
  | 'unrecognized'
  | 'incomplete'
  | 'ambiguous'
  | 'linkWithoutPosition'
  | 'latitudeOutOfRange'
  | 'longitudeOutOfRange'
  | 'minutesOutOfRange'
  | 'conflictingSign'
  | 'sameAxis';

type ParseResult =
  { success: true; coordinates: Coordinates } | { success: false; errorCode: CoordinateErrorCode };

type AnglePair = [ParsedAngle, ParsedAngle];

const LATITUDE_LABEL = /\bLAT(?:ITUDE)?\b\.? ?[:=]?/;
const LONGITUDE_LABEL = /\b(?:LONGITUDE|LONG|LON|LNG)\b\.? ?[:=]?/;

/**
 * Parses a typed or pasted position: decimal degrees, degrees and minutes, DMS, labelled values or
 * a map link. Latitude comes first unless labels or hemisphere letters say otherwise.
 */
export function parseCoordinates(text: string): ParseResult {
  const link = findMapLink(text);
  if (link === undefined) return parsePositionText(text);
  const linkPosition = extractLinkPosition(link);
  if (linkPosition !== undefined) return parsePositionText(linkPosition);
  const result = parsePositionText(text.replace(link, ''));
  return result.success ? result : createFailure('linkWithoutPosition');
}

function parsePositionText(text: string): ParseResult {
  const normalizedText = normalizeSymbols(text);
  if (normalizedText === '') return createFailure('empty');
  if (/^[+-]?\d+,\d+$/.test(normalizedText)) return createFailure('ambiguous');

  const pairText = replaceDecimalCommas(removeLabels(normalizedText));
  const singleAngle = parseAngle(pairText);
  // "25 30.5 S" is one angle in degrees and minutes, although it also divides into two.
  if (singleAngle?.success && singleAngle.axis) return createFailure('incomplete');
  const pairs = listAnglePairs(pairText);
  if (pairs.length === 0) return createFailure(singleAngle ? 'incomplete' : 'unrecognized');
  return selectUniqueResult(pairs.map(toCoordinates));
}

function createFailure(errorCode: CoordinateErrorCode): ParseResult {
  return { success: false, errorCode };
}

function normalizeSymbols(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[’‘′´]/g, "'")
    .replace(/[”“″]|''/g, '"')
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\s()[\]]+/g, ' ')
    .replace(/[ .,;]+$/, '')
    .trim()
    .toUpperCase()
    .replace(/NORTH|SOUTH|EAST|WEST/g, (hemisphere) => hemisphere[0]);
}

/** Orders labelled values as latitude, longitude. Otherwise drops a caption such as `GPS:`. */
function removeLabels(text: string): string {
  const latitudeText = text.split(LATITUDE_LABEL)[1]?.split(LONGITUDE_LABEL)[0];
  const longitudeText = text.split(LONGITUDE_LABEL)[1]?.split(LATITUDE_LABEL)[0];
  if (!latitudeText || !longitudeText) return text.replace(/^.*[A-Z]: ?/, '');
  return [latitudeText, longitudeText].map((value) => value.replace(/[ ,;]+$/, '')).join(';');
}

function replaceDecimalCommas(text: string): string {
  return text.includes('.') ? text : text.replace(/(\d),(\d+)/g, '$1.$2');
}

/** Returns every way to divide `text` into two angles without dividing a number. */
function listAnglePairs(text: string): AnglePair[] {
  const pairs: AnglePair[] = [];
  for (const { index } of text.matchAll(/[\d.]+|\S/g)) {
    const first = parseAngle(text.slice(0, index));
    const second = parseAngle(text.slice(index).replace(/^[,;/]/, ''));
    if (first && second) pairs.push([first, second]);
  }
  const pairsWithAxes = pairs.filter((pair) => pair.every((angle) => !angle.success || angle.axis));
  return pairsWithAxes.length > 0 ? pairsWithAxes : pairs;
}

function toCoordinates([first, second]: AnglePair): ParseResult {
  if (!first.success) return first;
  if (!second.success) return second;
  if (first.axis !== null && first.axis === second.axis) return createFailure('sameAxis');

  const isLongitudeFirst = first.axis === 'lon' || second.axis === 'lat';
  const lat = isLongitudeFirst ? second.degrees : first.degrees;
  const lon = isLongitudeFirst ? first.degrees : second.degrees;
  if (Math.abs(lat) > 90) return createFailure('latitudeOutOfRange');
  if (Math.abs(lon) > 180) return createFailure('longitudeOutOfRange');
  return { success: true, coordinates: { lat, lon } };
}

function selectUniqueResult(results: ParseResult[]): ParseResult {
  const validResults = results.filter((result) => result.success);
  if (validResults.length > 1) return createFailure('ambiguous');
  return validResults[0] ?? results[0];
}
