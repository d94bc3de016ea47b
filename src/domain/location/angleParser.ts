export type Axis = 'lat' | 'lon';

export type ParsedAngle =
  | { success: true; degrees: number; axis: Axis | null }
  | { success: false; errorCode: 'minutesOutOfRange' | 'conflictingSign' };

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const SECONDS = String.raw`(?:(?: ?' ?| )${NUMBER}(?: ?")?| ?')?`;
const MINUTES_AND_SECONDS = String.raw`(?:(?: ?° ?| )${NUMBER}${SECONDS}| ?°)?`;
const ANGLE_PATTERN = new RegExp(
  `^([NSEW])? ?([+-])? ?${NUMBER}${MINUTES_AND_SECONDS} ?([NSEW])?$`,
);

/**
 * Parses one angle from normalized text: degrees, optional minutes and seconds, and a sign or a
 * hemisphere letter. Returns null when `text` does not have that form.
 */
export function parseAngle(text: string): ParsedAngle | null {
  const match = ANGLE_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, prefix, sign, degreesText, minutesText, secondsText, suffix] = match;
  const hasInnerFraction =
    (degreesText.includes('.') && minutesText) || (minutesText?.includes('.') && secondsText);
  if (hasInnerFraction || (prefix && suffix)) return null;

  const minutes = Number(minutesText ?? 0);
  const seconds = Number(secondsText ?? 0);
  if (minutes >= 60 || seconds >= 60) return { success: false, errorCode: 'minutesOutOfRange' };

  const hemisphere: string | undefined = prefix ?? suffix;
  if (
    hemisphere === undefined ||
    sign === undefined ||
    (sign === '-') === /[SW]/.test(hemisphere)
  ) {
    const magnitude = Number(degreesText) + minutes / 60 + seconds / 3600;
    const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
    return {
      success: true,
      degrees: isNegative ? -magnitude : magnitude,
      axis: getAxis(hemisphere),
    };
  }
  return { success: false, errorCode: 'conflictingSign' };
}

function getAxis(hemisphere: string | undefined): Axis | null {
  if (hemisphere === undefined) return null;
  return hemisphere === 'N' || hemisphere === 'S' ? 'lat' : 'lon';
}
