export const REQUEST_KINDS = ['counselling', 'redress'] as const;

export const CHANNELS = ['shop', 'online', 'phone', 'door'] as const;

export const PAYMENTS = ['once', 'card-instalments', 'other-instalments'] as const;
export type Payment = (typeof PAYMENTS)[number];

export const MAX_AMOUNT = 100_000_000;
export const MAX_YEARS_BACK = 10;
export const DESCRIPTION_LENGTH = { min: 20, max: 4000 };

/** Raise it with any change to what the consents say: a consent to another text does not count. */
export const CONSENT_VERSION = '2027-01-06';
