export function loadRedress(): Promise<typeof import('./redress.ts')> {
  return import('./redress.ts');
}
