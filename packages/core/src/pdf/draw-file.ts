import {
  clip,
  endPath,
  PDFDocument,
  type PDFImage,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
} from '@cantoo/pdf-lib';
import type { AttachmentType } from '../redress/attachment.ts';
import { MARGIN, type Pen, WIDTH } from './pen.ts';

const MAX_COPIED_PAGES = 100;
const MAX_SLICES = 12;
// A picture more than this many times as tall as wide, such as a screenshot of a chat, is unreadable on one page.
const TALL = 3;
// Each slice repeats the end of the last, so that no line of text is cut in both.
const OVERLAP = 16;

function drawPicture(pen: Pen, picture: PDFImage): void {
  const { width, height } =
    picture.height > picture.width * TALL
      ? picture.scaleToFit(WIDTH * 0.6, (pen.room - OVERLAP) * MAX_SLICES)
      : picture.scaleToFit(WIDTH, pen.room);
  for (let shown = 0; ; pen.newPage()) {
    pen.page.pushOperators(pushGraphicsState(), rectangle(MARGIN, MARGIN, WIDTH, pen.room), clip(), endPath());
    pen.page.drawImage(picture, { x: MARGIN + (WIDTH - width) / 2, y: pen.y + shown - height, width, height });
    pen.page.pushOperators(popGraphicsState());
    if (shown + pen.room >= height - 1) return;
    shown += pen.room - OVERLAP;
  }
}

async function copyPdf(pen: Pen, bytes: Uint8Array): Promise<void> {
  const source = await PDFDocument.load(bytes);
  const count = source.getPageCount();
  if (count === 0 || count > MAX_COPIED_PAGES) throw new Error(`The PDF has ${count} pages.`);
  for (const page of await pen.pdf.copyPages(source, source.getPageIndices())) pen.pdf.addPage(page);
}

/** Fills the rest of the page, and as many more as it takes. Throws for a file that is damaged, locked or too long. */
export async function drawFile(pen: Pen, mime: AttachmentType, bytes: Uint8Array): Promise<void> {
  if (mime === 'application/pdf') await copyPdf(pen, bytes);
  else drawPicture(pen, await (mime === 'image/png' ? pen.pdf.embedPng(bytes) : pen.pdf.embedJpg(bytes)));
  pen.y = MARGIN;
}
