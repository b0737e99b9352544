// Loaded only through load-language-tools.ts. The web build moves whatever two lazy screens import into the first
// download, so these large modules have this one way in.
export { GUIDES } from '@consumer-safety/core/guides/guides';
export { localSearch } from '@consumer-safety/core/search/local-search';
