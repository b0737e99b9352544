/** A table as it was saved, before anything is known about its header. */
export interface Sheet {
  /** Where a person would look for each row, and its cells as text. */
  lines: { position: string; cells: string[] }[];
  /** Whether the last line has no line break, as when a download stopped. */
  openEnded?: boolean;
}

export const MAX_CELLS = 5_000_000;
export const MAX_LINES_ABOVE_HEADER = 20;
