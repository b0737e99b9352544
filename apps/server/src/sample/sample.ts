export function sampleItems(_d: string): never[] {
  return [];
}
