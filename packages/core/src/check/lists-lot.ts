/** Whether a notice has this very lot, however it is punctuated. Lot 12 is not in "lots 120 to 125". */
export function listsLot(lots: string, lot: string): boolean {
  const parts = lot.match(/[a-z]+|\d+/gi) ?? [];
  return parts.length > 0 && new RegExp(`(?:^|[^a-z\\d])${parts.join('[ ./-]?')}(?![a-z\\d])`, 'i').test(lots);
}
