import { readFileSync } from 'node:fs';

jest.mock('pretendard/dist/public/static/alternative/Pretendard-Regular.ttf', () => 1);
jest.mock('../../platform/read-asset', () => ({
  readAsset: async () =>
    new Uint8Array(
      require('node:fs').readFileSync(
        require.resolve('pretendard/dist/public/static/alternative/Pretendard-Regular.ttf'),
      ),
    ),
}));

test('a PDF is made under Expo’s runtime, whose own TextDecoder cannot read a font', async () => {
  expect(() => new TextDecoder('ascii')).toThrow('Unknown encoding');
  // A phone has no Buffer, and libraries that see one take the runtime for Node.
  globalThis.Buffer = undefined;
  const { pdfOf } = await import('./pdf-maker.ts');
  const picture = new Uint8Array(readFileSync(require.resolve('../../../assets/notification-icon.png')));
  const { bytes, unprintable, leftOut } = await pdfOf({
    title: '시험',
    blocks: [
      { type: 'paragraph', text: '똠방각하 金' },
      { type: 'file', caption: '사진', failure: '', mime: 'image/png', bytes: picture },
    ],
  });
  expect([new TextDecoder().decode(bytes.subarray(0, 5)), unprintable, leftOut]).toEqual(['%PDF-', ['金'], []]);
});
