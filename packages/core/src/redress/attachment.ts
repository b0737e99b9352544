export const MAX_ATTACHMENTS = 5;
export const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024;

export const ATTACHMENT_TYPES = ['image/jpeg', 'image/png', 'application/pdf'] as const;
export type AttachmentType = (typeof ATTACHMENT_TYPES)[number];

const KINDS: Record<AttachmentType, { signature: number[]; extension: string }> = {
  'image/jpeg': { signature: [0xff, 0xd8, 0xff], extension: 'jpg' },
  'image/png': { signature: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a], extension: 'png' },
  'application/pdf': { signature: [0x25, 0x50, 0x44, 0x46, 0x2d], extension: 'pdf' },
};

/** By content: a name or a declared type can say anything. */
export function attachmentTypeOf(bytes: Uint8Array): AttachmentType | undefined {
  return ATTACHMENT_TYPES.find((type) => KINDS[type].signature.every((byte, index) => bytes[index] === byte));
}

export function extensionOf(type: AttachmentType): string {
  return KINDS[type].extension;
}
