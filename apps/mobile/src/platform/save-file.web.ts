const DOWNLOAD_START_MS = 60_000;

export async function saveFile(
  name: string,
  content: string | Uint8Array<ArrayBuffer>,
  mimeType: string,
): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
