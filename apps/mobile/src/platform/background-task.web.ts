// A closed page runs nothing: the same work is done when the app next opens.

export function defineBackgroundTask(_work: () => Promise<boolean>): void {}

export async function scheduleBackgroundTask(): Promise<void> {}
