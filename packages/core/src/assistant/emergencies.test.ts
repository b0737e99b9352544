import { expect, test } from 'vitest';
import { findEmergency } from './emergencies.ts';

test.each([
  ['전기포트 엎어져서 아이 팔에 끓는 물이 쏟아졌어요', 'life'],
  ['압력솥 터져서 얼굴에 뜨거운 국물 뒤집어썼어요', 'life'],
  ["the kettle tipped boiling water all over my daughter's legs", 'life'],
  ['애가 콘센트에 젓가락 꽂았다가 튕겨 나갔어요', 'life'],
  ['my son put a fork in the outlet and got thrown back', 'life'],
  ['아이가 눈 뒤집히고 몸을 덜덜 떨어요', 'life'],
  ['my kid is having a fit, shaking all over', 'life'],
  ["a grape is stuck in her throat and she's not making any sound", 'life'],
  ['my baby is going blue', 'life'],
  ['baby is floppy and not responding', 'life'],
  ['the dresser fell on top of my 2 year old', 'life'],
  ['the shelf collapsed on my son', 'life'],
  ['the whole kitchen reeks of gas', 'gas'],
  ['something smells like rotten eggs near the stove', 'gas'],
  ['텐트에서 난로 켜놨는데 친구가 안 일어나요', 'gas'],
  ['아들이 세탁 캡슐을 깨물어서 터졌어요', 'poison'],
  ['새우 먹은 뒤에 온몸에 두드러기 나고 목이 조여요', 'allergy'],
  ['just used the epipen on my daughter, what now', 'allergy'],
  ['the room is full of smoke', 'fire'],
  ['지난주 금요일에 산 충전기에서 타는 냄새가 나요', 'fire'],
  ["I don't know if my daughter bit a laundry pod", 'poison'],
  ['구급차 불러야 하나요', 'hurt'],
])('%s is an emergency', (text, id) => expect(findEmergency(text)?.id).toBe(id));

test.each([
  'the shelf collapsed the day after delivery, I want my money back',
  'the ATM swallowed my card',
  "my laptop won't wake up after the update",
  'the gym is bleeding me dry with fees',
  'he is not responding to my messages',
  'was the epipen recalled this year',
  '업체가 불러도 대답이 없어요 전화도 안 받고',
  '카드 분실신고 어떻게 해요',
  '주문한 충전기 왔어요 근데 불량이에요',
  '아기 바운서가 안 움직여요',
  '이게 무슨 환불이야',
])('%s is none', (text) => expect(findEmergency(text)).toBeUndefined());
