// Loaded only through load-language-tools.ts. The web build moves whatever two lazy screens import into the first
// download, so these large modules have this one way in.
export { findEmergency } from '@consumer-safety/core/assistant/emergencies';
export { planAnswer } from '@consumer-safety/core/assistant/plan';
export { nameMatcher } from '@consumer-safety/core/check/match-name';
export { ownedMatcher } from '@consumer-safety/core/check/match-owned';
export { outcomeOf } from '@consumer-safety/core/guidance/case-outcome';
export { findSimilarCases } from '@consumer-safety/core/guidance/similar-cases';
export { GUIDES } from '@consumer-safety/core/guides/guides';
export { labelItem } from '@consumer-safety/core/lexicon/label';
export { localSearch } from '@consumer-safety/core/search/local-search';
export { suggest } from '@consumer-safety/core/search/suggest';
