/** Invented codes that the demo's sample, its stand-in registry and the check screen share. */
export const PRACTICE_CODES = {
  recalledFormula: '8809999000013',
  recalledToy: '8809999000020',
  recalledToyCertificate: 'CB999R001-0001',
  certified: 'CB999R002-0001',
  expired: 'CB999R003-0001',
  revoked: 'CB999R004-0001',
  suspended: 'CB999R005-0001',
  unknown: 'CB999R006-0001',
};
