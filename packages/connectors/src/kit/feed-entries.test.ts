import { expect, test } from 'vitest';
import { feedEntries } from './feed-entries.ts';

async function entriesOf(content) {
  const entries = [];
  for await (const [, entry] of feedEntries([Buffer.from(content)])) entries.push(entry);
  return entries;
}

const rss = (items) => `<rss version="2.0"><channel><title>Notices</title>${items}</channel></rss>`;

test('reads RSS, Atom and RSS 1.0 alike', async () => {
  const expected = [{ id: '007', title: 'Voltmoth & co', link: 'https://a.example/7', categories: ['Toys'] }];
  for (const feed of [
    rss(
      '<item><guid>007</guid><title>Voltmoth &amp; co</title><link>https://a.example/7</link><category>Toys</category></item>',
    ),
    `<feed xmlns="http://www.w3.org/2005/Atom"><title>Notices</title><entry><id>007</id><title>Voltmoth &amp; co</title>
     <link rel="edit" href="/edit"/><link href="https://a.example/7"/><category term="t" label="Toys"/></entry></feed>`,
    `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/"
     xmlns:dc="http://purl.org/dc/elements/1.1/"><channel><title>Notices</title></channel><item rdf:about="007">
     <title>Voltmoth &amp; co</title><link>https://a.example/7</link><dc:subject>Toys</dc:subject></item></rdf:RDF>`,
  ]) {
    expect(await entriesOf(feed)).toMatchObject(expected);
  }
});

test('reads the encoding that a feed declares, and refuses one that it does not', async () => {
  const [start, end] = rss('<item><title>|</title></item>').split('|');
  const feed = (head) => Buffer.concat([Buffer.from(head + start), Buffer.from('8c63b9e6', 'hex'), Buffer.from(end)]);
  expect(await entriesOf(feed('<?xml version="1.0" encoding="EUC-KR"?>'))).toMatchObject([{ title: '똠방' }]);
  await expect(entriesOf(feed(''))).rejects.toThrow(/encoding/);
});

test('an empty feed has no entries, but an error page or half a feed is a failure', async () => {
  expect(await entriesOf(rss(''))).toEqual([]);
  for (const reply of [
    '',
    '<html><body>점검 중</body></html>',
    '{"error":1}',
    rss('<item><title>A</title></item>').slice(0, -16),
  ]) {
    await expect(entriesOf(reply)).rejects.toThrow(/cut short/);
  }
});
