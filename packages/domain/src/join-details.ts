/** Joins the parts that exist with a middle dot. */
export function joinDetails(parts: readonly (string | null | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
