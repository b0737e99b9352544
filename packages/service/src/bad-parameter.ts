import { Refusal } from '@consumer-safety/core/api/refusal';

export function badParameter(name: string, problem: string): Refusal {
  return new Refusal(400, 'bad_parameter', `${name}: ${problem}`);
}
