import type { Guide } from './guide.ts';

export const HOME_SAFETY_GUIDES: Guide[] = [
  {
    slug: 'power-banks',
    category: 'goods',
    ko: [
      '보조배터리가 부풀거나 뜨거울 때',
      `## 연기나 불꽃, 쉭 하는 소리가 난다면
먼저 **멀리 피하고** [119](tel:119)에 전화하세요.

## 부풀었거나 몹시 뜨겁다면
1. 사용과 충전을 바로 멈추세요.
2. 만질 수 있다면 불에 탈 물건이 없는 곳으로 옮기세요.
3. 누르거나 구멍을 내지 말고, 택배로 보내지도 마세요.

## 보상을 받으려면
모델명과 일련번호, 부푼 모습을 사진으로 남기고 판매자에게 글로 알리세요. 해외에서 산 제품은 그 나라에서만 리콜되기도 하니 해외 리콜도 찾아보세요.`,
    ],
    en: [
      'When a power bank swells or runs hot',
      `## If it smokes, sparks or hisses
**Get away first**, then call [119](tel:119).

## If it is swollen or very hot
1. Stop using and charging it.
2. If you can handle it, move it away from anything that burns.
3. Do not press it, pierce it or post it.

## To claim
Photograph the model, the serial number and the swelling, and tell the seller in writing. A product bought abroad may be recalled only there, so look through overseas recalls too.`,
    ],
  },
  {
    slug: 'heaters',
    category: 'goods',
    ko: [
      '난방기구를 꺼내기 전에',
      `## 가스 냄새가 나거나 난로 곁에서 어지럽다면
1. 바로 **바깥 공기**가 있는 곳으로 나가세요.
2. 불을 켜거나 전기 스위치를 건드리지 마세요.
3. 밖에서 [119](tel:119)에 전화하세요.

## 전기장판과 전기요
- 꺼낼 때마다 모델명으로 리콜을 찾아보세요.
- 접힌 자국이 눌었거나 전선이 벗겨졌다면 쓰지 마세요.
- 접은 채로 켜지 말고, 집을 나설 때는 플러그를 뽑으세요.

불이 났다면 제품을 버리지 마세요. 원인을 밝히고 배상을 받는 데 꼭 필요해요.`,
    ],
    en: [
      'Before you get the heaters out',
      `## If you smell gas, or feel dizzy near a heater
1. Get into **fresh air** at once.
2. Light nothing and touch no switch.
3. Call [119](tel:119) from outside.

## Electric mats and blankets
- Search recalls by the model each winter.
- Do not use one with scorched folds or a frayed cord.
- Never switch it on folded, and unplug it when you go out.

After a fire, keep the product. It is the evidence for the cause and for any claim.`,
    ],
  },
  {
    slug: 'food-allergy',
    category: 'food',
    ko: [
      '표시되지 않은 알레르기 성분과 이물',
      `## 먹은 뒤 입술이나 목이 붓고 숨이 차다면
바로 [119](tel:119)에 전화하세요. 처방받은 에피네프린 자가주사기가 있다면 사용하세요.

## 식품에 문제가 있었다면
- 남은 식품과 이물, **제조번호와 소비기한이 적힌 포장**을 보관하세요.
- 진료를 받았다면 진단서와 영수증을 챙기세요.
- 부정·불량식품은 [1399](tel:1399)에 신고할 수 있어요.

신고만으로 환불이나 치료비를 받지는 못해요. 배상은 판매자에게 요청하고, 해결되지 않으면 [1372](tel:1372)와 상담하세요.`,
    ],
    en: [
      'Undeclared allergens and foreign objects in food',
      `## If lips or throat swell, or breathing is hard, after eating
Call [119](tel:119) at once. Use an adrenaline injector if one was prescribed.

## If something was wrong with the food
- Keep what is left, the object, and **the pack with its lot and date**.
- If you saw a doctor, keep the diagnosis and the bills.
- Report bad food on [1399](tel:1399).

A report does not bring a refund or medical costs. Claim those from the seller, and call [1372](tel:1372) if that fails.`,
    ],
  },
  {
    slug: 'recalled-medicine',
    category: 'medicines',
    ko: [
      '먹는 약이나 의료기기가 회수 대상이라면',
      `처방받은 약과 몸에 넣은 의료기기는 **혼자 판단해서 끊지 마세요**. 갑자기 중단하는 쪽이 더 위험할 수 있어요.

## 오늘 할 일
1. 포장의 제조번호를 공고와 맞춰 보세요.
2. 약을 들고 의사나 약사에게 물어보세요.
3. 바꿀 약이나 기기를 안내받으세요.

## 부작용이 생겼다면
숨이 차거나 얼굴이 부으면 [119](tel:119)에 전화하세요. 의약품 부작용의 피해구제는 한국의약품안전관리원([1644-6223](tel:1644-6223))이 맡고 있어요.`,
    ],
    en: [
      'If your medicine or medical device is recalled',
      `**Do not stop** a prescribed medicine or an implanted device on your own. Stopping suddenly can be the greater danger.

## Today
1. Compare the lot number on the pack with the notice.
2. Take it to a doctor or pharmacist and ask.
3. Get their advice on a replacement.

## If you have side effects
Call [119](tel:119) if you are short of breath or your face swells. Compensation for a medicine's side effects is handled by the Korea Institute of Drug Safety on [1644-6223](tel:1644-6223).`,
    ],
  },
  {
    slug: 'hair-dye',
    category: 'cosmetics',
    ko: [
      '염색약과 화장품에 피부가 반응할 때',
      `## 얼굴이나 목이 붓고 숨쉬기 힘들다면
바로 [119](tel:119)에 전화하세요.

## 가렵거나 붉어졌다면
1. 사용을 멈추고 물로 씻어 내세요.
2. 피부 상태를 사진으로 남기고 진료를 받으세요.
3. **제품과 포장, 영수증**을 보관하세요.

## 쓰기 전에
- 전에 괜찮았던 염색약도 설명서대로 피부 시험을 먼저 하세요.
- 해외에서 산 화장품은 영문 이름과 바코드로 해외 리콜을 찾아보세요.

치료비 문제가 해결되지 않으면 [1372](tel:1372)와 상담하세요.`,
    ],
    en: [
      'When skin reacts to hair dye or cosmetics',
      `## If the face or throat swells, or breathing is hard
Call [119](tel:119) at once.

## If the skin itches or turns red
1. Stop using it and rinse with water.
2. Photograph the skin and see a doctor.
3. Keep **the product, its pack and the receipt**.

## Before use
- Do the patch test in the instructions, even with a dye that you have used before.
- For cosmetics from abroad, search overseas recalls by name and barcode.

If medical costs are not settled, call [1372](tel:1372).`,
    ],
  },
  {
    slug: 'car-recalls',
    category: 'vehicles',
    ko: [
      '내 차 리콜, 차량번호로 확인하세요',
      `같은 차종이라도 만든 날짜에 따라 대상이 달라요. [자동차리콜센터](https://www.car.go.kr)에서 차량번호나 차대번호로 조회하세요. 전화는 [080-357-2500](tel:080-357-2500)이에요.

## 달리다가 연기가 나거나 제동이 안 된다면
되도록 안전한 곳에 세우고, 차에서 떨어진 뒤 [119](tel:119)에 전화하세요.

## 내 돈으로 먼저 고쳤다면
리콜 공개 **1년 전**(결함 조사가 더 일찍 시작됐다면 그때)부터 같은 결함을 고친 비용은 제작사에 청구할 수 있어요(자동차관리법 제31조의2). 정비 명세서와 영수증을 보관하세요.`,
    ],
    en: [
      "Check your car's recalls by its plate",
      `Whether a car is covered depends on when it was built, not only on its model. Look it up by plate or VIN at the [Korea Automobile Recall Center](https://www.car.go.kr), or call [080-357-2500](tel:080-357-2500).

## If it smokes or the brakes fail on the road
Stop as safely as you can, get clear of the car, and call [119](tel:119).

## If you already paid for the repair
The maker repays repairs of the same defect from **one year before** the recall was announced, or from the start of the investigation if that was earlier (Motor Vehicle Management Act, article 31-2). Keep the repair order and the receipt.`,
    ],
  },
];
