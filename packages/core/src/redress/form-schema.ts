import {
  type AnyObject,
  boolean,
  type InferType,
  number,
  object,
  string,
  type TestFunction,
  ValidationError,
} from 'yup';
import { readContact } from '../values/contact.ts';
import { type Day, isDay } from '../values/day.ts';
import { CHANNELS, DESCRIPTION_LENGTH, MAX_AMOUNT, MAX_YEARS_BACK, PAYMENTS, REQUEST_KINDS } from './vocabulary.ts';

/** Each message is one of these, which the app words in the reader's language and the intake in English. */
export const PROBLEMS = {
  required: 'is required',
  invalid: 'is not valid',
  tooLong: 'is too long',
  amountRange: `must be a whole number from 0 to ${MAX_AMOUNT}`,
  future: 'must not be in the future',
  tooOld: `must be no more than ${MAX_YEARS_BACK} years back`,
  descriptionLength: `must have ${DESCRIPTION_LENGTH.min} to ${DESCRIPTION_LENGTH.max} characters`,
  contact: 'must be a phone number or an e-mail address',
  consent: 'must be true',
};

export type Problem = keyof typeof PROBLEMS;

/** In characters as a person counts them, so that an emoji is one and decomposed Hangul is not three. */
export function lengthOf(text: string): number {
  return [...text.normalize('NFC').trim()].length;
}

const optionalText = (max: number) => string().typeError('invalid').nonNullable('invalid').max(max, 'tooLong');
const text = (max: number) => optionalText(max).required('required').matches(/\S/, 'required');
const oneOf = <T extends string>(values: readonly T[]) =>
  string<T>().typeError('invalid').required('required').oneOf(values, 'invalid');
const consent = () => boolean().typeError('consent').required('consent').isTrue('consent');

const isPastDay: TestFunction<string | undefined, AnyObject> = (day, { createError, options }) => {
  const today: Day = options.context?.today;
  const earliest = `${Number(today.slice(0, 4)) - MAX_YEARS_BACK}${today.slice(4)}`;
  if (day === undefined) return true;
  const problem = !isDay(day) ? 'invalid' : day > today ? 'future' : day < earliest && 'tooOld';
  return problem ? createError({ message: problem }) : true;
};

/** The one schema of a request, on the phone and at the intake. Its context holds today in Seoul. */
export const formSchema = object({
  kind: oneOf(REQUEST_KINDS),
  seller: text(200),
  product: text(200),
  purchaseDate: text(10).test(isPastDay),
  amount: number()
    .typeError('invalid')
    .required('required')
    .integer('amountRange')
    .min(0, 'amountRange')
    .max(MAX_AMOUNT, 'amountRange'),
  channel: oneOf(CHANNELS),
  deliveryDate: optionalText(10).test(isPastDay),
  payment: string().typeError('invalid').nonNullable('invalid').oneOf(PAYMENTS, 'invalid'),
  description: string()
    .typeError('invalid')
    .required('descriptionLength')
    .test(
      'length',
      'descriptionLength',
      (value = '') => lengthOf(value) >= DESCRIPTION_LENGTH.min && lengthOf(value) <= DESCRIPTION_LENGTH.max,
    ),
  desiredOutcome: text(1000),
  applicantName: text(100),
  contact: text(254).test('contact', 'contact', (value) => !value || readContact(value).kind === 'read'),
  /** The consumer and how the applicant is related, where someone files for another. */
  onBehalfOf: optionalText(200),
  /** The counselling case that this request follows. */
  earlierCase: optionalText(100),
  hasHealthDetails: boolean().typeError('invalid').nonNullable('invalid'),
  consents: object({
    collection: consent(),
    provision: consent(),
    health: boolean()
      .typeError('invalid')
      .nonNullable('invalid')
      .test('health', 'consent', (given, { from }) => given === true || from?.[1]?.value.hasHealthDetails !== true),
    version: optionalText(40),
    at: optionalText(40),
  })
    .typeError('invalid')
    .required('required'),
}).strict();

export type RequestForm = InferType<typeof formSchema>;

/** Each field's first problem, by its path. Empty for a valid form. */
export function problemsOf(form: object, today: Day): Record<string, Problem> {
  try {
    formSchema.validateSync(form, { abortEarly: false, disableStackTrace: true, context: { today } });
    return {};
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    return Object.fromEntries([...error.inner].reverse().map(({ path, message }) => [path, message as Problem]));
  }
}
