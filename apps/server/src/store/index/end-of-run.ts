/** Which units the run that is being looked for has. All zero between searches. */
const inRun = new Uint8Array(1 << 16);

function startsAt(units: Uint16Array, at: number, run: number[]): boolean {
  for (let same = 0; same < run.length; same++) if (units[at + same] !== run[same]) return false;
  return true;
}

/** Where the run first ends in these units, or -1. A run of n units covers one of every n, so only those are looked at. */
export function endOfRun(units: Uint16Array, from: number, to: number, run: number[]): number {
  const { length } = run;
  for (let at = 0; at < length; at++) inRun[run[at]!] = 1;
  let end = -1;
  for (let probe = from + length - 1; probe < to && end < 0; probe += length) {
    if (inRun[units[probe]!] === 0) continue;
    const last = Math.min(probe, to - length);
    for (let at = probe - length + 1; at <= last && end < 0; at++) if (startsAt(units, at, run)) end = at + length;
  }
  for (let at = 0; at < length; at++) inRun[run[at]!] = 0;
  return end;
}
