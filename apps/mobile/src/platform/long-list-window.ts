/** The groups of rows that are drawn, from `first` up to `end`, and the room that the others take above and below. */
export interface ListWindow {
  first: number;
  end: number;
  above: number;
  below: number;
}

/** `heights` are of the groups that have been drawn so far. The rest take no room, so the list grows as it is read. */
export function windowOver(heights: readonly number[], groups: number, top: number, bottom: number): ListWindow {
  const view = { first: 0, end: 0, above: 0, below: 0 };
  const known = heights.slice(0, groups);
  let y = 0;
  for (const [group, height] of known.entries()) {
    if (y + height < top && group < known.length - 1) {
      view.first++;
      view.above += height;
    }
    if (y <= bottom || group === 0) view.end++;
    else view.below += height;
    y += height;
  }
  // More than one new group at a time would hold up a frame.
  if (y <= bottom || known.length === 0) view.end = Math.min(groups, known.length + 1);
  return view;
}
