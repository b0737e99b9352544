export function recall(id, changes = {}) {
  const productName = changes.productName ?? `Pipwick item ${id}`;
  return {
    id,
    sourceId: 'content',
    type: 'recall',
    title: productName,
    category: 'goods',
    sourceBody: 'Example Agency',
    publishedAt: '2026-01-05',
    language: 'en',
    body: '',
    tags: [],
    scope: 'overseas',
    productName,
    ...changes,
  };
}
