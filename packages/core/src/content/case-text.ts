/** A mediation decision is often titled like `분쟁조정 결정 2015일가27`, which tells a reader nothing. */
export function isTitledByNumber(title: string): boolean {
  return /^(?:분쟁\s*조정\s*(?:결정|사례)?)?\s*\d{4}\s*[가-힣]{1,3}\s*\d+/.test(title);
}

/** Decisions come from PDFs, with a break at the end of every printed line. Only those before a list item are meant. */
export function joinPrintedLines(text: string): string {
  return text.replace(/([^.\n:)])\n(?![가-하]\.|\(?\d{1,2}[.)] |\([가-하]\)|[-oㅇ○※[]|\n)/g, '$1 ');
}

/** The start of a case's summary, without a decision's numbering, dates and definitions. */
export function caseExcerpt(summary: string): string {
  return summary
    .slice(0, 1200)
    .replace(/^(?:[가-하]\.|\(\d\))\s*(?:피?신청인\s*\d?\s*(?:\([^)]*\)|에게|주장)?|기초\s*사실|사실\s*관계)\s*$/gm, '')
    .replace(/^(?:[가-하]\.|\(\d\))\s*/gm, '')
    .replace(/\s+/g, ' ')
    .replace(/\([^()]*(?:이하|[:：])[^()]*\)/g, '')
    .replace(/\d{4}\. ?\d{1,2}\.(?: ?\d{1,2}\.)?(?:경|부터|까지)? ?/g, '')
    .replace(/^ ?신청인들?은 (?:피신청인 ?\d?(?:으로부터|에게서|에게|과|의|이) )?/, '')
    .trim();
}
