import type { Guide } from './guide.ts';

export const CHILD_SAFETY_GUIDES: Guide[] = [
  {
    slug: 'button-batteries',
    category: 'goods',
    ko: [
      '단추형 전지, 삼켰다면 바로 119',
      `동전처럼 생긴 전지가 식도에 걸리면 **두 시간 안팎**에 구멍을 낼 수 있어요. 아이가 멀쩡해 보여도 응급 상황이에요.

## 삼켰거나 삼켰을지도 모른다면
1. 지금 [119](tel:119)에 전화하거나 응급실로 가세요.
2. 토하게 하지 마세요.
3. 119가 안내하기 전에는 먹을 것도 마실 것도 주지 마세요.

## 미리 해 둘 일
- 리모컨, 체중계, 소리 나는 책, 자동차 열쇠의 전지 덮개가 나사로 잠기는지 살펴보세요.
- 새 전지와 다 쓴 전지 모두 아이 손이 닿지 않는 곳에 두세요.
- 덮개가 헐겁거나 깨진 제품은 치워 주세요.`,
    ],
    en: [
      'Button batteries: if swallowed, call 119 at once',
      `A coin-shaped battery stuck in the gullet can burn through it in **about two hours**. It is an emergency even when the child looks well.

## If one was, or may have been, swallowed
1. Call [119](tel:119) or go to an emergency room now.
2. Do not make them vomit.
3. Give nothing to eat or drink unless 119 says so.

## Beforehand
- Check that battery covers screw shut on remotes, scales, sound books and car keys.
- Keep new and spent batteries alike out of reach.
- Put away anything with a loose or cracked cover.`,
    ],
  },
  {
    slug: 'magnets',
    category: 'goods',
    ko: [
      '작은 자석은 배 속에서 서로 붙어요',
      `구슬자석이나 네오디뮴 자석을 두 개 이상, 또는 쇠붙이와 함께 삼키면 장을 사이에 두고 달라붙어 **구멍을 낼 수 있어요**.

## 삼켰다면
1. 몇 개인지 몰라도 지금 응급실로 가세요. 급하면 [119](tel:119)에 전화하세요.
2. 저절로 나오기를 기다리지 마세요.
3. 남은 자석과 포장을 가져가세요.

## 미리 해 둘 일
- 어린아이가 있는 집에는 구슬자석을 두지 마세요.
- 자석 블록에 금이 가거나 자석이 빠진 곳이 없는지 자주 살펴보세요.
- 자석을 입이나 코에 붙이는 놀이를 하지 않도록 알려 주세요.`,
    ],
    en: [
      'Small magnets stick together inside the body',
      `Two swallowed magnets, or one with a piece of metal, can clamp the gut between them and **pierce it**.

## If any were swallowed
1. Go to an emergency room now, even if you don't know how many. Call [119](tel:119) if you need help.
2. Do not wait for them to pass.
3. Take the remaining magnets and their pack.

## Beforehand
- Keep magnet balls out of a home with small children.
- Check magnetic tiles often for cracks and missing magnets.
- Tell older children never to play with magnets in the mouth or nose.`,
    ],
  },
  {
    slug: 'water-beads',
    category: 'goods',
    ko: [
      '수정토(워터비즈)는 장난감이 아니에요',
      `개구리알이라고도 부르는 수정토는 물을 머금으면 크게 부풀어요. 삼키면 몸속에서 커져 **장을 막을 수 있어요**.

## 삼켰다면
1. 증상이 없어도 지금 병원에 가세요.
2. 숨쉬기 힘들어하거나 축 처지면 [119](tel:119)에 전화하세요.
3. 수정토를 삼켰다고 의료진에게 꼭 말하고, 제품을 가져가세요.

## 미리 해 둘 일
- 원예용이나 장식용으로 산 것도 아이가 만지지 못하게 하세요.
- 마른 알갱이는 아주 작아요. 쓰고 나면 바닥과 가구 밑까지 치우세요.`,
    ],
    en: [
      'Water beads are not toys',
      `Water beads swell to many times their size. A swallowed one keeps growing and **can block the gut**.

## If any were swallowed
1. Go to hospital now, even with no symptoms.
2. Call [119](tel:119) if the child is limp or struggling to breathe.
3. Tell the staff that it was a water bead, and take the product.

## Beforehand
- Keep beads bought for plants or decoration away from children too.
- Dry beads are tiny. Clear the floor and under the furniture after use.`,
    ],
  },
  {
    slug: 'baby-formula',
    category: 'food',
    ko: [
      '분유 회수 소식을 들었다면',
      `회수는 보통 **특정 제조번호나 소비기한**의 제품만 대상으로 해요. 이름이 같다면 통 바닥의 표시까지 공고와 맞춰 보세요.

## 대상 제품이라면
1. 그 분유는 더 먹이지 마세요.
2. 통과 남은 분유, 영수증은 버리지 말고 보관하세요.
3. 판매처나 제조사에 반품과 환불을 요청하세요.

## 아기가 아프다면
바로 진료를 받으세요. 축 처지거나 숨쉬기 힘들어하면 [119](tel:119)에 전화하세요.

해외에서 직접 산 분유는 그 나라의 공고에만 나올 수 있어요. 영문 제품명으로도 찾아보세요.`,
    ],
    en: [
      'When you hear of a baby formula recall',
      `A recall usually covers **certain lots or use-by dates** only. If the name matches, compare the print on the bottom of the tin with the notice.

## If yours is covered
1. Stop feeding from that tin.
2. Keep the tin, the rest of the powder and the receipt.
3. Ask the shop or the maker for a refund.

## If the baby is unwell
See a doctor now. Call [119](tel:119) if the baby is limp or struggling to breathe.

Formula bought from abroad may appear only in that country's notices, so search by its original name too.`,
    ],
  },
  {
    slug: 'kc-mark',
    category: 'goods',
    ko: [
      'KC 마크가 말해 주는 것과 말해 주지 않는 것',
      `KC 인증을 받은 제품도 **나중에 리콜될 수 있어요**. 인증과 리콜은 따로 확인하세요.

## 어린이제품은 세 단계예요
- **안전인증**과 **안전확인**: 번호가 있어서 조회할 수 있어요.
- **공급자적합성확인**: 사업자가 스스로 확인해요. 조회되지 않는다고 불법 제품인 것은 아니에요.

## 조회했다면
- 모델명과 업체 이름이 제품의 표시와 같은지 보세요.
- 어린이제품의 안전확인은 5년 동안 유효해요. 기간 만료는 처벌을 받았다는 뜻이 아니에요.
- 의약품, 의료기기, 화장품, 식품 용기는 다른 법으로 관리해요.

의심스러운 제품은 제품안전정보센터([1670-4920](tel:1670-4920))에 알릴 수 있어요.`,
    ],
    en: [
      'What a KC mark does and does not tell you',
      `A product with a KC certificate **can still be recalled later**. Check both.

## Children's products have three tiers
- **Safety certification** and **safety confirmation** come with a number that you can look up.
- **Supplier's declaration** has no registry record, so finding none does not make a product illegal.

## Once you have looked it up
- Compare the model and the company with the label.
- A children's safety confirmation lasts five years. Expiry is not a penalty.
- Medicines, medical devices, cosmetics and food containers fall under other laws.

Report a doubtful product to the Product Safety Information Center on [1670-4920](tel:1670-4920).`,
    ],
  },
  {
    slug: 'household-chemicals',
    category: 'goods',
    ko: [
      '세제와 약은 높은 곳에 잠가 두세요',
      `캡슐 세제와 알약은 아이 눈에 사탕처럼 보여요.

## 삼켰다면
1. [119](tel:119)에 전화해 무엇을 언제 얼마나 삼켰는지 알려 주세요.
2. 토하게 하지 마세요.
3. 용기나 포장을 챙겨 의료진에게 보여 주세요.

## 미리 해 둘 일
- 음료수병에 옮겨 담지 말고 원래 용기에 두세요.
- 세제끼리 섞지 말고, 쓸 때는 창문을 여세요.
- 가방 속 약도 아이 손이 닿지 않게 하세요.`,
    ],
    en: [
      'Lock detergents and medicines up high',
      `To a child, laundry capsules and pills look like sweets.

## If any was swallowed
1. Call [119](tel:119) and say what, when and how much.
2. Do not make them vomit.
3. Keep the container to show the medical staff.

## Beforehand
- Leave products in their own containers, never in a drink bottle.
- Do not mix cleaners, and open a window when you use them.
- Remember the medicine in your bag.`,
    ],
  },
];
