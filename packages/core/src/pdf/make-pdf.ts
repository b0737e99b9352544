import fontkit from '@cantoo/fontkit';
import { PDFDocument } from '@cantoo/pdf-lib';
import type { Block, MadePdf, Paper } from './blocks.ts';
import { drawFile } from './draw-file.ts';
import { Pen, WIDTH } from './pen.ts';

const BODY = { size: 11 };
const LABEL_WIDTH = 104;
const MARKER_WIDTH = 20;
const LINE_TO_WRITE_ON = '_'.repeat(48);

function drawText(pen: Pen, block: Exclude<Block, { type: 'file' }>): void {
  switch (block.type) {
    case 'title':
      pen.write(block.text, { size: 20, bold: true, align: 'centre' });
      pen.y -= 14;
      return;
    case 'heading':
      pen.y -= 10;
      // A heading stays with the lines beneath it.
      pen.needRoom(70);
      pen.write(block.text, { size: 12.5, bold: true });
      pen.y -= 4;
      return;
    case 'paragraph':
    case 'note':
      pen.write(block.text, block.type === 'note' ? { size: 9.5, grey: true } : BODY);
      pen.y -= 8;
      return;
    case 'item':
      pen.row(
        { ...BODY, text: block.marker, left: 0, width: MARKER_WIDTH },
        { ...BODY, text: block.text, left: MARKER_WIDTH, width: WIDTH - MARKER_WIDTH },
      );
      pen.y -= 5;
      return;
    case 'table':
      for (const [label, value] of block.rows) {
        // Handwriting needs more room than print.
        pen.y -= value ? 3 : 9;
        pen.row(
          { size: 10, grey: true, text: label, left: 0, width: LABEL_WIDTH - 8 },
          { ...BODY, text: value || LINE_TO_WRITE_ON, left: LABEL_WIDTH, width: WIDTH - LABEL_WIDTH },
        );
      }
      pen.y -= 7;
      pen.rule();
      pen.y -= 9;
      return;
    case 'signature':
      pen.y -= 16;
      pen.needRoom(54);
      pen.write(block.text, { ...BODY, align: 'right' });
      return;
    case 'new-page':
      pen.newPage();
  }
}

/** An A4 PDF whose text can be selected and searched. It embeds only the glyphs of `font` that it uses. */
export async function makePdf({ title, blocks }: Paper, font: Uint8Array): Promise<MadePdf> {
  const pdf = await PDFDocument.create();
  pdf.registerFontkit(fontkit);
  pdf.setTitle(title);
  pdf.setLanguage('ko');
  // These would draw `->` as an arrow, and give some marks shapes that copy out as other characters.
  const features = { calt: false, liga: false, clig: false, locl: false };
  const pen = new Pen(pdf, await pdf.embedFont(font, { subset: true, features }));
  const leftOut: string[] = [];

  for (const block of blocks) {
    if (block.type !== 'file') {
      drawText(pen, block);
      continue;
    }
    pen.newPage();
    drawText(pen, { type: 'heading', text: block.caption });
    try {
      if (!block.bytes) throw new Error('The file is gone.');
      await drawFile(pen, block.mime, block.bytes);
    } catch {
      leftOut.push(block.caption);
      drawText(pen, { type: 'paragraph', text: block.failure });
    }
  }
  pen.numberPages();
  return { bytes: (await pdf.save()) as Uint8Array<ArrayBuffer>, unprintable: [...pen.unprintable], leftOut };
}
