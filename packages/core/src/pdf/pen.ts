import { grayscale, PageSizes, type PDFDocument, type PDFFont, type PDFPage, TextRenderingMode } from '@cantoo/pdf-lib';
import { printable } from './printable.ts';
import { wrap } from './wrap.ts';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
// 23 mm, which leaves room for the post office's stamp and for a correction in the margin.
export const MARGIN = 65;
export const WIDTH = PAGE_WIDTH - 2 * MARGIN;
const LINE_SPACING = 1.6;

export interface Style {
  size: number;
  bold?: boolean;
  grey?: boolean;
  align?: 'centre' | 'right';
}

export interface Cell extends Style {
  text: string;
  left: number;
  width: number;
}

/** Writes down A4 pages, and starts a new one when one is full. */
export class Pen {
  readonly unprintable = new Set<string>();
  readonly pdf: PDFDocument;
  readonly #font: PDFFont;
  readonly #has: (codePoint: number) => boolean;
  readonly #widths = new Map<string, number>();
  readonly #pages: PDFPage[] = [];
  /** The top of the space that is left, from the foot of the page. */
  y = 0;

  constructor(pdf: PDFDocument, font: PDFFont) {
    this.pdf = pdf;
    this.#font = font;
    const characters = new Set(font.getCharacterSet());
    this.#has = (codePoint) => characters.has(codePoint);
    this.newPage();
  }

  get page(): PDFPage {
    return this.#pages.at(-1) as PDFPage;
  }

  get room(): number {
    return this.y - MARGIN;
  }

  newPage(): void {
    this.#pages.push(this.pdf.addPage(PageSizes.A4));
    this.y = PAGE_HEIGHT - MARGIN;
  }

  needRoom(height: number): void {
    if (this.room < height) this.newPage();
  }

  /** Cells side by side, each wrapped to its own width. A long row runs on over pages. */
  row(...cells: Cell[]): void {
    const columns = cells.map(({ text, width, size }) =>
      wrap(printable(text, this.#has, this.unprintable), width / size, (character) => this.#widthOf(character)),
    );
    const size = Math.max(...cells.map((cell) => cell.size));
    const count = Math.max(...columns.map(({ length }) => length));
    for (let index = 0; index < count; index++) {
      this.needRoom(size * LINE_SPACING);
      for (const [column, cell] of cells.entries()) {
        this.#draw(this.page, columns[column]?.[index] ?? '', cell, this.y - size * 1.15);
      }
      this.y -= size * LINE_SPACING;
    }
  }

  write(text: string, style: Style): void {
    this.row({ ...style, text, left: 0, width: WIDTH });
  }

  rule(): void {
    const [start, end] = [
      { x: MARGIN, y: this.y },
      { x: MARGIN + WIDTH, y: this.y },
    ];
    this.page.drawLine({ start, end, thickness: 0.5, color: grayscale(0.6) });
  }

  /** Pages copied from another PDF count, but are left as they were. */
  numberPages(): void {
    const all = this.pdf.getPages();
    for (const page of this.#pages) {
      const cell = { size: 9, grey: true, align: 'centre', left: 0, width: WIDTH } as const;
      this.#draw(page, `${all.indexOf(page) + 1} / ${all.length}`, cell, MARGIN / 2);
    }
  }

  /** At size 1. */
  #widthOf(character: string): number {
    const width = this.#widths.get(character) ?? this.#font.widthOfTextAtSize(character, 1);
    this.#widths.set(character, width);
    return width;
  }

  #draw(page: PDFPage, line: string, { size, bold, grey, align, left, width }: Omit<Cell, 'text'>, y: number): void {
    if (line === '') return;
    const spare = align ? width - this.#font.widthOfTextAtSize(line, size) : 0;
    const color = grayscale(grey ? 0.35 : 0);
    page.drawText(line, {
      x: MARGIN + left + (align === 'centre' ? spare / 2 : spare),
      y,
      size,
      font: this.#font,
      color,
      // An outline stands in for a bold face, which would be a second font of 2.7 MB.
      ...(bold && { renderMode: TextRenderingMode.FillAndOutline, strokeColor: color, strokeWidth: size / 32 }),
    });
  }
}
