// Invented notices in each publisher's shape. Each takes a number, a day and any changes.

export const gateAlert = (number, more = '') =>
  `<notifications><caseNumber>SR/${String(number).padStart(5, '0')}/26</caseNumber><product>Soft toy ${number}</product><brand>Pipwick</brand>${more}</notifications>`;

export const gateReport = (day, alerts, addendum = '') =>
  `<Safety-Gate><report_date>${day.split('-').reverse().join('/')}</report_date><report_addendum>${addendum}</report_addendum>${alerts.join('')}</Safety-Gate>`;

export const fdaRow = (number, day, changes) => ({
  recall_number: `F-${number}-2026`,
  event_id: String(number),
  product_type: ['Food', 'Drugs', 'Devices'][number % 3],
  product_description: `Oatling product ${number}`,
  report_date: day.replaceAll('-', ''),
  openfda: {},
  ...changes,
});

export const cpscRow = (number, day, changes) => ({
  RecallID: number + 1,
  RecallNumber: `26${number}`,
  RecallDate: `${day}T00:00:00`,
  LastPublishDate: `${day}T00:00:00`,
  Title: `Pipwick Recalls Stroller ${number}`,
  ...changes,
});

export const canadaRow = (number, day, changes) => ({
  NID: String(number),
  Title: `Pipwick kettle ${number} recalled`,
  Organization: 'Consumer product safety',
  Product: null,
  'Last updated': day,
  Archived: '0',
  ...changes,
});

export const nhtsaRow = (number, day, changes) => ({
  nhtsa_id: `26V${String(number).padStart(6, '0')}`,
  report_received_date: `${day}T00:00:00.000`,
  manufacturer: 'Voltmoth Motors, Inc.',
  subject: 'Roof May Detach',
  recall_link: { url: 'https://www.nhtsa.gov/recalls' },
  defect_summary:
    'Voltmoth Motors, Inc. (Voltmoth) is recalling certain 2025-2026 Glider 2.5 vehicles. The roof is loose.',
  ...changes,
});

export const rappelRow = (number, day, changes) => ({
  id: number,
  numero_fiche: `2026-01-${number}`,
  numero_version: 1,
  date_publication: `${day}T10:00:00+00:00`,
  libelle: `tomme ${number}`,
  marque_produit: 'ferme pipwick',
  categorie_produit: 'alimentation',
  gtin: 0,
  identification_produits: '$a12$date limite de consommation$2026-12-01$',
  ...changes,
});

export const fsaAlert = (number, day, changes) => ({
  notation: `FSA-PRIN-${number}-2026`,
  title: `Oatling recalls Oat Bar ${number}`,
  created: day,
  modified: `${day}T12:00:00.000Z`,
  type: ['http://data.food.gov.uk/food-alerts/def/Alert', 'http://data.food.gov.uk/food-alerts/def/PRIN'],
  alertURL: `https://www.food.gov.uk/news-alerts/alert/${number}`,
  productDetails: [{ productName: `Oat Bar ${number}`, batchDescription: [{ batchCode: 'L7' }] }],
  status: { label: 'Published' },
  ...changes,
});

export const opssNotice = (number, day, { table = [['Brand', 'Pipwick']], metadata, ...changes } = {}) => ({
  base_path: `/product-safety-alerts-reports-recalls/pipwick-lamp-${number}`,
  document_type: 'product_safety_alert_report_recall',
  title: `Product Recall: Pipwick Lamp ${number} (2601-${number})`,
  description: 'A risk of fire.',
  public_updated_at: `${day}T12:00:00+01:00`,
  withdrawn_notice: {},
  details: {
    body: `<p>Product: Pipwick Lamp</p><p>Hazard: It overheats.</p><p>Corrective action: Recalled.</p><table><thead><tr><th>Type</th><th>Lighting</th></tr></thead><tbody>${table.map(([name, value]) => `<tr><td>${name}</td><td>${value}</td></tr>`).join('')}</tbody></table>`,
    metadata: { product_alert_type: 'product-recall', product_recall_alert_date: day, ...metadata },
  },
  ...changes,
});

export function acccItem(number, day, { blocks = { hazards: 'Fire.' }, category = 'Lighting' } = {}) {
  const html = Object.entries(blocks).map(
    ([name, text]) =>
      `<div class="field field--name-field-psa-recall-${name}"><h3 class="field__label">Label</h3><div class="field__item">${text}</div></div>`,
  );
  const image = '<img src="https://www.productsafety.gov.au/lamp.png?itok=a&amp;w=1">';
  const escaped = (image + html.join('')).replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const date = new Date(day).toUTCString().replace('GMT', '+0000');
  return `<item><title>Pipwick lamp ${number}</title><guid isPermaLink="false">guid-${number}</guid><pubDate>${date}</pubDate><category>${category}</category><description>${escaped}</description></item>`;
}

export const acccFeed = (items) =>
  `<rss version="2.0"><channel><title>RSS Feed</title>${items.join('')}</channel></rss>`;
