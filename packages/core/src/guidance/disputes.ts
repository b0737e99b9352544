/** What went wrong, in the kinds that lead to different bodies, periods or evidence. */
export const DISPUTES = [
  'cancel',
  'not-delivered',
  'defect',
  'injury',
  'food',
  'gym',
  // Any other contract of a month or more, such as a rental. The gym's yardstick does not apply to it.
  'ongoing',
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
