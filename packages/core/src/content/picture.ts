import type { ContentItem } from './item.ts';

/** In pixels: a list's thumbnail, and a phone's width at two densities. */
export const PICTURE_WIDTHS = [160, 640, 1280] as const;
export type PictureWidth = (typeof PICTURE_WIDTHS)[number];

/** Their photos can be third parties', and may be linked to but not copied. */
const LINK_ONLY_SOURCES = ['eu-safety-gate'];

/** Changes with the picture's address, so that caches let go of the old one. Undefined where there is none to show. */
export function pictureVersion({ imageUrl, sourceId }: ContentItem): string | undefined {
  if (!imageUrl || LINK_ONLY_SOURCES.includes(sourceId)) return undefined;
  let hash = 0;
  for (let index = 0; index < imageUrl.length; index++) hash = (hash * 31 + imageUrl.charCodeAt(index)) % 60_466_169;
  return hash.toString(36);
}
