import { randomBytes } from 'node:crypto';
import { Refusal } from '@consumer-safety/core/api/refusal';
import { type CancelReply, type Envelope, EnvelopeSchema, type Receipt } from '@consumer-safety/core/api/requests';
import { bodyOrGeneral } from '@consumer-safety/core/redress/bodies';
import { CASE_NUMBER_BYTES, newCaseNumber } from '@consumer-safety/core/redress/case-number';
import { formSchema, PROBLEMS, problemsOf, type RequestForm } from '@consumer-safety/core/redress/form-schema';
import { dayInSeoul } from '@consumer-safety/core/values/day';
import { parseOrRefuse } from '@consumer-safety/service/api';
import type { SchemaObjectDescription } from 'yup';
import type { Case, CaseFile, CaseStore, Cases } from './case-store.ts';
import { hashProof, isProofOf, newToken, sha256 } from './secrets.ts';

export interface IntakeSettings {
  store: CaseStore;
  /** The bodies that this intake answers for. The first gets a request that names none. */
  bodyIds: readonly string[];
  practice: boolean;
  proofCost: number;
  now(): number;
}

/** The form's own fields in the schema's order, so that the same content always has the same hash. */
function formIn(fields: Record<string, unknown>): RequestForm {
  const consents = formSchema.describe().fields.consents as SchemaObjectDescription;
  const names = [...Object.keys(formSchema.fields), ...Object.keys(consents.fields)];
  return JSON.parse(JSON.stringify(fields, names));
}

/** Takes requests in. */
export class Intake {
  readonly #settings: IntakeSettings;
  readonly #underWay = new Map<string, Promise<Receipt>>();

  constructor(settings: IntakeSettings) {
    this.#settings = settings;
  }

  /** Resolves only once the request and its files are on disk. */
  async submit(fields: Record<string, unknown>, files: CaseFile[]): Promise<Receipt> {
    const envelope = this.#envelope(fields);
    const form = formIn(fields);
    const contentHash = sha256(JSON.stringify([envelope.bodyId, form, files.map(({ digest }) => digest)]));
    // A busy intake is sent again what it has not yet answered. Hashing each repeat would make it busier still.
    const key = `${envelope.clientId} ${envelope.passcodeProof} ${contentHash}`;
    const receipt =
      this.#underWay.get(key) ??
      this.#file(envelope, { form, contentHash }, files).finally(() => this.#underWay.delete(key));
    this.#underWay.set(key, receipt);
    return receipt;
  }

  async #file(
    { clientId, passcodeProof, bodyId }: Envelope & { bodyId: string },
    { form, contentHash }: Pick<Case, 'form' | 'contentHash'>,
    files: CaseFile[],
  ): Promise<Receipt> {
    const { store, proofCost, now } = this.#settings;
    // A repeat is not validated again: its purchase date may have passed the limit since.
    if ((await store.claimOf(clientId)) === undefined) {
      const problems = Object.entries(problemsOf(form, dayInSeoul(now())));
      if (problems.length > 0)
        throw new Refusal(
          400,
          'bad_parameter',
          problems.map(([path, problem]) => `${path}: ${PROBLEMS[problem]}`).join('; '),
        );
      const filed = {
        caseNumber: newCaseNumber(bodyId, randomBytes(CASE_NUMBER_BYTES)),
        bodyId,
        form,
        contentHash,
        proofHash: await hashProof(passcodeProof, proofCost),
      };
      const receipt = await store.transaction(async (cases) => {
        if (!(await cases.claim(clientId, filed.caseNumber))) return undefined;
        await cases.addCase(filed);
        await cases.addFiles(filed.caseNumber, files);
        await cases.addEvent(filed.caseNumber, { sequence: 1, status: 'submitted', at: new Date(now()).toISOString() });
        return receiptFor(cases, filed);
      });
      if (receipt) return receipt;
    }

    const earlier = await this.#caseOf(clientId, passcodeProof);
    if (!earlier) throw new Refusal(409, 'cancelled', 'This clientId was cancelled.');
    if (earlier.contentHash !== contentHash) throw conflict();
    return receiptFor(store, earlier);
  }

  /** One constraint decides between a cancel and a request in flight: whichever claims the client id first. */
  async cancel(fields: unknown): Promise<CancelReply> {
    const { clientId, passcodeProof } = this.#envelope(fields);
    const { store } = this.#settings;
    await store.claim(clientId, null);
    const filed = await this.#caseOf(clientId, passcodeProof);
    return filed ? { cancelled: false, ...(await receiptFor(store, filed)) } : { cancelled: true };
  }

  #envelope(fields: unknown): Envelope & { bodyId: string } {
    const { bodyIds, practice } = this.#settings;
    const envelope = parseOrRefuse(EnvelopeSchema, fields);
    const bodyId = envelope.bodyId ?? bodyIds[0] ?? '';
    if (!bodyIds.includes(bodyId)) throw new Refusal(409, 'wrong_body', 'This intake does not answer for that body.');
    if ((envelope.practice ?? practice) !== practice)
      throw new Refusal(409, 'wrong_mode', `This intake takes only ${practice ? 'practice' : 'real'} requests.`);
    return { ...envelope, bodyId };
  }

  async #caseOf(clientId: string, proof: string): Promise<Case | undefined> {
    const { store } = this.#settings;
    const filed = await store.find((await store.claimOf(clientId)) ?? '');
    if (filed && !(await isProofOf(filed.proofHash, proof))) throw conflict();
    return filed;
  }
}

async function receiptFor(cases: Cases, { caseNumber, bodyId }: Pick<Case, 'caseNumber' | 'bodyId'>): Promise<Receipt> {
  const token = newToken();
  await cases.addToken(sha256(token), caseNumber);
  return { caseNumber, targetBody: bodyOrGeneral(bodyId).name.ko, status: 'submitted', token };
}

function conflict(): Refusal {
  return new Refusal(409, 'conflict', 'This clientId was already used with another passcode or content.');
}
