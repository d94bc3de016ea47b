/** "1 night" or "3 nights". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

type OptionalText = string | false | null | undefined;

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function joinLines(...lines: OptionalText[]): string {
  return lines.filter(Boolean).join('\n');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
