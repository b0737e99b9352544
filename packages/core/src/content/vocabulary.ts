export const CONTENT_TYPES = ['recall', 'comparison', 'safety', 'prevention', 'case'] as const;
export type ContentType = (typeof CONTENT_TYPES)[number];

export const RECALL_CATEGORIES = ['food', 'goods', 'medicines', 'cosmetics', 'devices', 'vehicles'] as const;
export type RecallCategory = (typeof RECALL_CATEGORIES)[number];

export const INTERESTS = [...RECALL_CATEGORIES, 'finance', 'online'] as const;
export type Interest = (typeof INTERESTS)[number];

export const CATEGORIES = [
  ...INTERESTS,
  'health',
  'education',
  'telecom',
  'travel',
  'housing',
  'leisure',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

/** Whether the issuing body is Korean, wherever the product was made. */
export const SCOPES = ['domestic', 'overseas'] as const;
export type Scope = (typeof SCOPES)[number];

export const NOTICE_KINDS = ['recall', 'sales-ban', 'warning'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** The publisher's own grade on one scale: its first class or "serious risk" is `high`. */
export const SEVERITIES = ['high', 'medium', 'low'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const OUTCOME_TYPES = ['counselling', 'redress', 'mediation'] as const;
export type OutcomeType = (typeof OUTCOME_TYPES)[number];

/** The source of the app's own guides, which every store holds. */
export const GUIDES_SOURCE_ID = 'guides';

/** The source of the demo's invented records. */
export const SAMPLE_SOURCE_ID = 'sample';
