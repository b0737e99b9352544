/** Codes that the sample's recalls share with the stand-in registry and the sample's product facts. */
export const SAMPLE_CODES = {
  recalledFormula: '8809999000013',
  recalledToy: '8809999000020',
  recalledToyCertificate: 'CB999R001-0001',
};
