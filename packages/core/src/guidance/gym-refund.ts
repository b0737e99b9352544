export interface GymRefund {
  used: number;
  penalty: number;
  refund: number;
}

/** The usual yardstick, an estimate only. The tenth is taken off when the member leaves, and added when the gym is at fault. */
export function gymRefund(paid: number, totalDays: number, usedDays: number, gymAtFault = false): GymRefund {
  const used = Math.round((paid * Math.min(usedDays, totalDays)) / totalDays);
  const penalty = Math.round(paid / 10);
  return { used, penalty, refund: Math.max(paid - used + (gymAtFault ? penalty : -penalty), 0) };
}
