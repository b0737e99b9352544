import type { Bilingual } from '../values/language.ts';

export interface FirstSteps {
  /** The number to call first. */
  call: '119' | '112' | '109';
  /** At most three. */
  steps: Bilingual<string[]>;
}

const NO_VOMIT = { ko: '토하게 하지 마세요.', en: 'Do not make them vomit.' };

/** What to do at once in each kind of emergency. No clinician has reviewed the wording. */
export const FIRST_STEPS = {
  danger: {
    call: '119',
    steps: {
      ko: [
        '다쳤거나, 무언가를 삼켰거나, 연기나 불이 난다면 지금 119에 전화하세요.',
        '판매자가 위협하거나 나가지 않으면 112에 전화하세요.',
      ],
      en: [
        'If someone is injured or has swallowed something, or there is smoke or fire, call 119 now.',
        'If a seller threatens you or will not leave, call 112.',
      ],
    },
  },
  hurt: {
    call: '119',
    steps: {
      ko: [
        '지금 다쳤거나 아픈 사람이 있다면 119에 전화해 안내를 따르세요.',
        '괜찮아 보여도 기다리지 말고 진료를 받으세요.',
        '제품과 포장은 버리지 말고 보관하세요.',
      ],
      en: [
        'If someone is hurt or ill now, call 119 and do as they say.',
        'Do not wait, even if it seems minor: see a doctor.',
        'Keep the product and its pack.',
      ],
    },
  },
  crisis: {
    call: '109',
    steps: {
      ko: [
        '많이 힘드셨겠어요. 혼자 견디지 않으셔도 돼요. 지금 109에 전화해 이야기해 주세요.',
        '당장 위험하다면 119나 112에 전화하세요.',
        '돈 문제는 그다음에 도움받을 수 있어요.',
      ],
      en: [
        'I am sorry that it is this hard. You do not have to bear it alone: call 109 and talk to someone now.',
        'If you are in immediate danger, call 119 or 112.',
        'There is help for the money side afterwards.',
      ],
    },
  },
  'battery-swallowed': {
    call: '119',
    steps: {
      ko: [
        '지금 119에 전화하거나 응급실로 가세요. 멀쩡해 보여도 기다리면 안 돼요.',
        NO_VOMIT.ko,
        '119의 안내 없이는 아무것도 먹이지 마세요. 12개월 미만 아기에게 꿀은 절대 안 돼요.',
      ],
      en: [
        'Call 119 or go to an emergency room now, even if they seem well.',
        NO_VOMIT.en,
        'Give nothing to eat or drink unless 119 says so. Never give honey under 12 months.',
      ],
    },
  },
  'object-swallowed': {
    call: '119',
    steps: {
      ko: [
        '증상이 없어도 지금 응급실로 가거나 119에 전화하세요. 장이 막히거나 뚫릴 수 있어요.',
        NO_VOMIT.ko,
        '남은 제품과 포장을 가져가세요.',
      ],
      en: [
        'Go to an emergency room or call 119 now, even with no symptoms. It can block or pierce the gut.',
        NO_VOMIT.en,
        'Take the rest of the product and its pack.',
      ],
    },
  },
  allergy: {
    call: '119',
    steps: {
      ko: [
        '지금 119에 전화하세요.',
        '처방받은 에피네프린 자가주사기가 있다면 사용하세요.',
        '먹거나 바른 제품을 보관하세요.',
      ],
      en: ['Call 119 now.', 'Use an adrenaline injector if one was prescribed.', 'Keep what they ate or used.'],
    },
  },
  gas: {
    call: '119',
    steps: {
      ko: [
        '모두 바로 바깥 공기가 있는 곳으로 나가세요.',
        '불을 켜거나 전기 스위치를 건드리지 마세요.',
        '밖에서 119에 전화하세요.',
      ],
      en: ['Get everyone into fresh air now.', 'Light nothing and touch no switch.', 'Call 119 from outside.'],
    },
  },
  poison: {
    call: '119',
    steps: {
      ko: ['지금 119에 전화해 무엇을 얼마나 먹었는지 알려 주세요.', NO_VOMIT.ko, '용기나 포장을 챙겨 두세요.'],
      en: ['Call 119 now, and say what was taken and how much.', NO_VOMIT.en, 'Keep the container.'],
    },
  },
  'formula-illness': {
    call: '119',
    steps: {
      ko: [
        '아기가 축 처지거나 숨쉬기 힘들어하면 지금 119에 전화하세요.',
        '그렇지 않아도 바로 진료를 받으세요.',
        '그 분유는 그만 먹이고 통째로 보관하세요.',
      ],
      en: [
        'If the baby is limp or struggling to breathe, call 119 now.',
        'Otherwise see a doctor now.',
        'Stop using that tin, and keep it.',
      ],
    },
  },
  life: {
    call: '119',
    steps: {
      ko: ['지금 119에 전화하고 스피커폰을 켜세요.', '상담원의 안내를 그대로 따르세요.', '곁을 떠나지 마세요.'],
      en: ['Call 119 now and put it on speaker.', 'Do as the dispatcher says.', 'Stay with them.'],
    },
  },
  car: {
    call: '119',
    steps: {
      ko: ['되도록 안전한 곳에 차를 세우세요.', '모두 내려 차에서 멀리 떨어지세요.', '119에 전화하세요.'],
      en: ['Stop as safely as you can.', 'Get everyone out and well clear of the car.', 'Call 119.'],
    },
  },
  fire: {
    call: '119',
    steps: {
      ko: [
        '먼저 멀리 피하세요. 만지거나 옮기지 마세요.',
        '119에 전화하세요.',
        '주변 사람에게 알리고, 연기를 마시지 마세요.',
      ],
      en: ['Get away first. Do not touch or move it.', 'Call 119.', 'Warn others, and keep out of the smoke.'],
    },
  },
  'battery-swollen': {
    call: '119',
    steps: {
      ko: [
        '사용과 충전을 바로 멈추세요. 누르거나 구멍을 내거나 택배로 보내지 마세요.',
        '만질 수 있다면 불에 탈 물건이 없는 곳에 두세요.',
        '연기나 불꽃이 나면 피한 뒤 119에 전화하세요.',
      ],
      en: [
        'Stop using and charging it. Do not press, pierce or post it.',
        'If you can handle it, put it away from anything that burns.',
        'If it smokes or burns, get away and call 119.',
      ],
    },
  },
  scam: {
    call: '112',
    steps: {
      ko: [
        '지금 112와 거래 은행에 전화해 지급정지를 요청하세요.',
        '상대가 시킨 앱을 설치했다면 다른 전화기로 거세요.',
        '돈을 더 보내지 말고 이체 내역과 대화를 보관하세요.',
      ],
      en: [
        'Call 112 and your bank now, and ask for a payment freeze (지급정지).',
        'If they had you install an app, call from another phone.',
        'Send nothing more, and keep the transfer record and the messages.',
      ],
    },
  },
  threat: {
    call: '112',
    steps: {
      ko: [
        '지금 112에 전화하세요.',
        '서명하거나 돈을 낼 필요가 없어요.',
        '할 수 있으면 사람들이 있는 곳으로 피하세요.',
      ],
      en: [
        'Call 112 now.',
        'You do not have to sign or pay anything.',
        'If you can, get to where there are other people.',
      ],
    },
  },
} satisfies Record<string, FirstSteps>;
