import { findCertNumbers } from '@consumer-safety/core/values/cert-number';

type Fields = Record<string, string>;

/**
 * Some rows were split at a comma inside the number or the model, and their cells sit one column to the right as far as
 * the maker's. They are known by an empty kind of recall.
 */
export function repairShiftedRow(fields: Fields): Fields {
  if (fields.리콜종류 !== '') return fields;
  const { 인증번호: number = '', 모델명: second = '', 제품명: third = '', 브랜드명: fourth = '' } = fields;
  const kindMoved = /리콜$/.test(fields.리콜사업자명 ?? '');
  const countryMoved = /^국[내외]>/.test(fields.제조사명 ?? '');
  if (!kindMoved && !countryMoved) return fields;

  const firms = {
    리콜종류: fields.리콜사업자명 ?? '',
    리콜사업자명: fields.제조국가명 ?? '',
    제조국가명: fields.제조사명 ?? '',
  };
  const repaired = { ...fields, ...firms, 제조사명: '' };
  if (fields.사업자구분 !== '') return repaired;

  const left = { ...repaired, 브랜드명: '', 법정제품분류: '' };
  if (findCertNumbers(second).length > 0)
    return { ...left, 인증번호: `${number}, ${second}`, 모델명: third, 제품명: fourth };
  const fourthIsName = /\p{L}/u.test(fourth);
  return fourthIsName
    ? { ...left, 모델명: `${second}, ${third}`, 제품명: fourth }
    : { ...left, 모델명: `${third}, ${fourth}`, 제품명: second };
}
