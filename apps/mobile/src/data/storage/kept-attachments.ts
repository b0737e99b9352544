import { attachmentTypeOf, extensionOf, MAX_ATTACHMENT_BYTES } from '@consumer-safety/core/redress/attachment';
import type { Attachment } from '@consumer-safety/core/redress/stored-request';
import { keptFiles } from '../../platform/kept-files';
import { type Picked, redrawPicture } from '../../platform/pick-files.ts';
import { newId } from '../../platform/random.ts';

// Past this a file is not even opened. Below it, a photo may shrink to fit.
const MAX_PICKED_BYTES = 80 * 1024 * 1024;

export class UnusableFile extends Error {
  readonly reason: 'type' | 'size';

  constructor(reason: 'type' | 'size') {
    super(reason);
    this.reason = reason;
  }
}

async function cleanBytesOf({ uri, size = 0 }: Picked): Promise<Uint8Array<ArrayBuffer>> {
  if (size > MAX_PICKED_BYTES) throw new UnusableFile('size');
  const original = await keptFiles.readPicked(uri);
  const type = attachmentTypeOf(original);
  // A PDF goes as it is: rewriting it would break a signature, and with it its worth as evidence.
  if (type === 'application/pdf') return original;
  const redrawn = await redrawPicture(uri, type === 'image/png' ? 'png' : 'jpeg').catch(() => {
    throw new UnusableFile('type');
  });
  return keptFiles.readPicked(redrawn);
}

/** Copies a picked file into the app's own storage, cleaned and checked. Throws `UnusableFile`. */
export async function keepAttachment(picked: Picked): Promise<Attachment> {
  const bytes = await cleanBytesOf(picked);
  const mime = attachmentTypeOf(bytes);
  if (!mime) throw new UnusableFile('type');
  if (bytes.length > MAX_ATTACHMENT_BYTES) throw new UnusableFile('size');
  const file = `${newId()}.${extensionOf(mime)}`;
  await keptFiles.write(file, bytes);
  return { file, label: picked.name ?? `photo.${extensionOf(mime)}`, mime, sizeBytes: bytes.length };
}

export async function copyAttachment(attachment: Attachment): Promise<Attachment> {
  const file = `${newId()}.${extensionOf(attachment.mime)}`;
  await keptFiles.write(file, await keptFiles.read(attachment.file));
  return { ...attachment, file };
}
