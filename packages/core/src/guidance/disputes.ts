/** What went wrong, in the kinds that lead to different bodies, periods or evidence. */
export const DISPUTES = [
  'cancel',
  'not-delivered',
  'defect',
  'injury',
  'food',
  'gym',
  'finance',
  'telecom',
  'content',
  'medical',
  'medicine',
  'privacy',
  'car',
  'parcel',
  'lease',
  'fraud',
  'other',
  'not-consumer',
] as const;

export type Dispute = (typeof DISPUTES)[number];
