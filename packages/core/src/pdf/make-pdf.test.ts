import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PDFDocument } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import sharp from 'sharp';
import { getDocumentProxy } from 'unpdf';
import { expect, test } from 'vitest';
import { makePdf } from './make-pdf.ts';
import { wrap } from './wrap.ts';

const font = readFileSync(
  createRequire(import.meta.url).resolve('pretendard/dist/public/static/alternative/Pretendard-Regular.ttf'),
);
const A4 = [595.28, 841.89];

/** The PDF as another reader finds it. */
async function make(...blocks) {
  const made = await makePdf({ title: '시험', blocks }, font);
  const pdf = await getDocumentProxy(made.bytes.slice());
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const items = (await page.getTextContent()).items.filter(({ str }) => !/^\d+ \/ \d+$|^\s*$/.test(str));
    pages.push({ size: page.view.slice(2), items, text: items.map(({ str }) => str).join('') });
  }
  return { ...made, pages, text: pages.map(({ text }) => text).join('') };
}

const file = (caption, mime, bytes) => ({ type: 'file', caption, mime, bytes, failure: '넣지 못함' });
const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'red' } });

test('all 11,172 syllables, with no space to break at, come out in order and inside the margins of A4', async () => {
  const syllables = Array.from({ length: 11_172 }, (_, index) => String.fromCodePoint(0xac00 + index)).join('');
  const { pages, text, unprintable } = await make({ type: 'item', marker: '', text: syllables });
  expect([text, unprintable]).toEqual([syllables, []]);
  expect(pages.length).toBeGreaterThan(5);
  for (const { size, items } of pages) {
    expect(size).toEqual(A4);
    const outside = items.filter(({ transform: [, , , , x, y], width }) => x < 64 || x + width > A4[0] - 64 || y < 64);
    expect(outside).toEqual([]);
  }
});

test('what looks like PDF syntax, markup or a ligature stays text', async () => {
  const typed = ') Tj ET /JS (a) <b>&amp; \\n -> != 1:2 ffi 3x4 (A-B) 「㈜예시」 ₩1,000 Łukasz Nguyễn Иван';
  expect((await make({ type: 'paragraph', text: typed })).text.replaceAll(' ', '')).toBe(typed.replaceAll(' ', ''));
});

test('a character that the font lacks is printed as a box and reported, and decomposed Hangul is composed', async () => {
  const { text, unprintable } = await make({ type: 'paragraph', text: `金😀\0\u200B${'한글'.normalize('NFD')}` });
  expect([text, unprintable]).toEqual(['□□□한글', ['金', '😀', '\0']]);
});

test('photos and PDFs get pages of their own, and a long screenshot runs over several', async () => {
  const attached = await makePdf({ title: '', blocks: [{ type: 'paragraph', text: '영수증' }] }, font);
  const { pages, leftOut } = await make(
    file('사진', 'image/jpeg', await picture(400, 300).jpeg().toBuffer()),
    file('대화', 'image/png', await picture(100, 600).png().toBuffer()),
    file('문서', 'application/pdf', attached.bytes),
  );
  expect([pages.map(({ text }) => text), leftOut]).toEqual([['', '사진', '대화', '', '', '문서', '영수증'], []]);
});

test('a file that is gone, damaged or locked is reported, and its page says so', async () => {
  const locked = await PDFDocument.create();
  locked.addPage();
  locked.encrypt({ userPassword: 'birthday', ownerPassword: 'bank' });
  const { pages, leftOut } = await make(
    file('없음', 'image/jpeg', undefined),
    file('손상', 'image/jpeg', new Uint8Array([0xff, 0xd8, 0xff, 0])),
    file('깨짐', 'application/pdf', new TextEncoder().encode('%PDF-1.7 and no more')),
    file('암호', 'application/pdf', await locked.save()),
  );
  expect(leftOut).toEqual(['없음', '손상', '깨짐', '암호']);
  expect(pages.slice(1).map(({ text }) => text)).toEqual(leftOut.map((caption) => `${caption}넣지 못함`));
});

test('wrapping loses no character, fits every line, and breaks only a word that is wider than a line', () => {
  const text = fc.string({ unit: fc.constantFrom('가', 'a', '𠀀', ' ', '\n'), maxLength: 120 });
  fc.assert(
    fc.property(text, fc.integer({ min: 1, max: 20 }), (typed, width) => {
      const lines = wrap(typed, width, () => 1);
      expect(lines.join('').replaceAll(' ', '')).toBe(typed.replace(/\s/g, ''));
      expect(lines.filter((line) => [...line].length > width)).toEqual([]);
      const words = lines.join(' ').split(' ');
      for (const word of typed.split(/\s/)) if (word && [...word].length <= width) expect(words).toContain(word);
    }),
    { seed: 8 },
  );
});
