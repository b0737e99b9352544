import '../../platform/text-encodings';
import type { MadePdf, Paper } from '@consumer-safety/core/pdf/blocks';
import { makePdf } from '@consumer-safety/core/pdf/make-pdf';
import font from 'pretendard/dist/public/static/alternative/Pretendard-Regular.ttf';
import { readAsset } from '../../platform/read-asset';

export async function pdfOf(paper: Paper): Promise<MadePdf> {
  return makePdf(paper, await readAsset(font));
}
