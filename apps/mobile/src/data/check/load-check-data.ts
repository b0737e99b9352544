export function loadCheckData(): Promise<typeof import('./check-data.ts')> {
  return import('./check-data.ts');
}
