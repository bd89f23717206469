const NO_BREAK_SPACE = "\u00a0";

/** A line can break after this separator, but not before it. */
export const DETAIL_SEPARATOR = `${NO_BREAK_SPACE}· `;

export function formatDetails(details: string[]): string {
  return details.map((detail) => detail.replace(/ /g, NO_BREAK_SPACE)).join(DETAIL_SEPARATOR);
}
