import type { PictureWidth } from '@consumer-safety/core/content/picture';
import { apiAddress } from '../../platform/api-address';

/**
 * A picture is never loaded from its publisher, who would then see what this person reads. The backend's placeholder is
 * declined, since phones would keep it in place of the picture.
 */
export function pictureAddress(id: string, version: string, width: PictureWidth): string {
  return `${apiAddress()}/items/${encodeURIComponent(id)}/image?width=${width}&v=${version}&fallback=none`;
}
