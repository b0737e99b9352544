/** A file of the index is missing or cut short, so that finding nothing in it would mean nothing. */
export class DamagedIndex extends Error {}
