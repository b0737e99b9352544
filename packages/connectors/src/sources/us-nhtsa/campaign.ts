import type { Recall } from '@consumer-safety/core/content/item';
import type { Day } from '@consumer-safety/core/values/day';
import { joinPresent, labelled, recordId } from '../../kit/record.ts';

export const ID = 'us-nhtsa';

/** The third character of a campaign's number says what it is about. */
const KINDS: Record<string, string> = { V: 'Vehicle', T: 'Tire', C: 'Child seat', E: 'Vehicle equipment' };

/** What the data set and the flat file have in common. Only the first has a subject, and only the second lists models. */
export interface Campaign {
  number: string;
  receivedOn: Day | null;
  manufacturer: string;
  subject?: string;
  component?: string;
  makes?: string;
  models?: string;
  modelYears?: Recall['vehicleYears'];
  affected?: string;
  defect?: string;
  consequence?: string;
  remedy?: string;
  doNotDrive?: string;
  parkOutside?: string;
}

const isYes = (answer = ''): boolean => /^(?:yes|true)$/i.test(answer);

/** A summary opens with the models and years, as in "Pipwick is recalling certain 2030 Moth vehicles." */
function productsIn(defect = ''): string | undefined {
  return /\brecalling (?:certain |all |one |some )?(.{3,400}?)(?<!\b(?:Inc|No|Co|[A-Z]))\.(?:\s|$)/s.exec(defect)?.[1];
}

export function toRecall(campaign: Campaign): Recall {
  const number = campaign.number.toUpperCase();
  const kind = KINDS[number[2] ?? ''];
  const maker = campaign.manufacturer;
  const urgent = joinPresent(
    ' ',
    isYes(campaign.doNotDrive) && 'Do not drive until it is repaired.',
    isYes(campaign.parkOutside) && 'Park outside: it can catch fire when parked.',
  );
  return {
    id: recordId(ID, number),
    sourceId: ID,
    type: 'recall',
    title: joinPresent(': ', campaign.makes ?? maker, campaign.subject ?? campaign.component) ?? maker,
    category: kind === KINDS.C ? 'goods' : 'vehicles',
    sourceBody: 'US NHTSA',
    sourceUrl: `https://www.nhtsa.gov/recalls?nhtsaId=${encodeURIComponent(number)}`,
    publishedAt: campaign.receivedOn,
    language: 'en',
    body:
      joinPresent(
        '\n',
        labelled('Campaign', number),
        labelled('Component', campaign.component),
        labelled('Potentially affected', campaign.affected),
      ) ?? '',
    tags: kind ? [kind] : [],
    scope: 'overseas',
    country: 'US',
    productName: productsIn(campaign.defect) ?? joinPresent(' ', campaign.makes ?? maker, kind) ?? maker,
    maker,
    modelOrLot: campaign.models,
    vehicleYears: kind === KINDS.V ? campaign.modelYears : undefined,
    hazard: joinPresent('\n', campaign.consequence, campaign.defect),
    remedy: joinPresent('\n', urgent, campaign.remedy),
    severity: urgent ? 'high' : undefined,
    noticeKind: 'recall',
  };
}
