import type { Guide } from './guide.ts';

export const CONTRACT_GUIDES: Guide[] = [
  {
    slug: 'voice-phishing',
    category: 'finance',
    ko: [
      '보이스피싱으로 돈을 보냈다면',
      `## 지금 바로
1. 거래 은행과 [112](tel:112)에 전화해 **지급정지**를 요청하세요.
2. 상대가 시킨 앱을 설치했다면 **다른 전화기**로 거세요.
3. 이체 내역과 문자, 통화 기록을 지우지 마세요.

## 그다음에
전화로 지급정지를 요청했다면 **3영업일 안에** 은행에 서류를 내야 해요. 절차는 금융감독원([1332](tel:1332))이 안내해요.

## 속지 않으려면
- 수사기관이라며 돈을 옮기라고 하면 끊으세요.
- 가족이 문자로 돈을 부탁하면 원래 알던 번호로 걸어 보세요.
- 수상한 문자 링크는 [118](tel:118)에 물어보세요.`,
    ],
    en: [
      'If you sent money to a phone scammer',
      `## Right now
1. Call your bank and [112](tel:112), and ask for a **payment freeze** (지급정지).
2. If they had you install an app, call from **another phone**.
3. Keep the transfer record, the messages and the call log.

## Next
After a freeze asked for by phone, the bank needs your papers **within 3 business days**. The Financial Supervisory Service, [1332](tel:1332), explains how.

## To avoid it
- Hang up on any "investigator" who tells you to move money.
- If a relative texts for money, call the number that you already had.
- Ask [118](tel:118) about a suspicious link.`,
    ],
  },
  {
    slug: 'gym-contracts',
    category: 'finance',
    ko: [
      '헬스장 계약은 언제든 해지할 수 있어요',
      `한 달 이상 이어지는 계약은 "환불 불가"라고 적혀 있어도 **언제든 해지할 수 있어요**(방문판매법 제31조). 위약금은 생길 수 있어요.

## 환급액 어림하기
낸 돈에서 이용한 날만큼의 금액과 총액의 10%를 빼요.

| 1년 600,000원, 73일 이용 | 금액 |
|---|---|
| 이용한 날 | 120,000원 |
| 위약금 10% | 60,000원 |
| **예상 환급액** | **420,000원** |

업체가 이용한 날을 할인 전 가격으로 계산해 다투는 일이 많아요.

## 이렇게 하세요
- 해지는 **업체에 도착한 날** 효력이 생겨요. 문자나 내용증명으로 남기세요.
- 긴 계약은 신용카드 3개월 이상 할부로 결제하세요. 폐업하면 남은 할부금을 막을 수 있어요.`,
    ],
    en: [
      'You can end a gym contract at any time',
      `A contract that runs for a month or more **can be ended at any time**, even if it says "no refunds" (Door-to-Door Sales Act, article 31). A penalty may apply.

## Estimating the refund
Take what you paid, less the days used, less 10% of the total.

| ₩600,000 a year, 73 days used | Amount |
|---|---|
| Days used | ₩120,000 |
| 10% penalty | ₩60,000 |
| **Estimated refund** | **₩420,000** |

Gyms often count the days used at the undiscounted price, which is the usual quarrel.

## What to do
- Your notice counts from **the day it arrives**. Send it by text or certified mail.
- Pay for a long contract in three or more card instalments. If the gym closes, you may be able to stop the rest.`,
    ],
  },
  {
    slug: 'door-to-door',
    category: 'finance',
    ko: [
      '방문판매와 전화 권유는 14일',
      `집에 찾아왔거나, 길에서 권해 매장으로 데려갔거나, 먼저 전화해서 판 물건은 **14일** 안에 청약을 철회할 수 있어요(방문판매법 제8조). 계약서를 받은 날부터, 물건이 더 늦게 왔다면 그날부터 세요.

## 이렇게 하세요
1. 물건과 사은품은 뜯거나 쓰지 마세요.
2. 철회한다는 글을 보내세요. 우체국 **내용증명**이면 보낸 날이 증명돼요.
3. 반품 비용은 판매자가 내고, 위약금은 없어요.

## 14일이 지났어도
계약서를 받지 못했거나 판매자가 철회를 방해했다면 기간이 늦게 시작돼요. 포기하지 말고 [1372](tel:1372)와 상담하세요.

판매자가 위협하거나 나가지 않으면 [112](tel:112)에 전화하세요.`,
    ],
    en: [
      'Doorstep and cold-call sales: 14 days',
      `If the seller came to you, drew you in from the street, or phoned first, you can withdraw within **14 days** (Door-to-Door Sales Act, article 8). Count from the day you got the contract, or the goods if they came later.

## What to do
1. Leave the goods and any gifts unopened.
2. Send a written withdrawal. **Certified mail** (내용증명) from a post office proves the day you sent it.
3. The seller pays for the return, and there is no penalty.

## After 14 days
The period starts later if you got no contract, or the seller obstructed you. Do not give up: call [1372](tel:1372).

If a seller threatens you or will not leave, call [112](tel:112).`,
    ],
  },
  {
    slug: 'instalments',
    category: 'finance',
    ko: [
      '업체가 문을 닫았는데 할부금이 남았다면',
      `약속한 물건이나 서비스를 받지 못했다면 **아직 내지 않은 할부금**의 지급을 거절할 수 있어요. 할부항변권이라고 해요(할부거래법 제16조).

## 조건
- 2개월 이상에 걸쳐 3회 이상 나눠 내는 계약
- 신용카드라면 결제 금액이 **20만 원 이상**

## 이렇게 하세요
1. 계약서, 카드 명세서, 폐업 안내문을 모으세요.
2. 카드사에 서면으로 항변권을 행사하세요.
3. 카드사가 7영업일 안에 서면으로 거절하지 않으면 받아들인 것으로 봐요.

이미 낸 할부금은 이 방법으로 돌려받지 못해요. 카드사와 다툼이 생기면 금융감독원([1332](tel:1332))에 문의하세요.`,
    ],
    en: [
      'The business closed, and instalments remain',
      `If you are not getting what was promised, you can refuse **the instalments that you have not yet paid** (할부항변권; Instalment Transactions Act, article 16).

## Conditions
- Three or more payments over two months or more.
- With a credit card, a price of **₩200,000 or more**.

## What to do
1. Gather the contract, the card statement and the notice of closure.
2. Give the card company written notice.
3. If it does not refuse in writing within 7 business days, it counts as having accepted.

This does not bring back instalments already paid. For a dispute with the card company, call the Financial Supervisory Service on [1332](tel:1332).`,
    ],
  },
  {
    slug: 'insurance-and-loans',
    category: 'finance',
    ko: [
      '보험과 대출도 철회할 수 있어요',
      `금융상품에도 마음을 바꿀 기간이 있어요(금융소비자보호법 제46조). 상품에 따라 예외가 있으니 계약 서류도 확인하세요.

| 상품 | 기간 |
|---|---|
| 보험 | 증권을 받고 15일과 청약하고 30일 중 먼저 오는 날 |
| 대출 | 서류를 받고 14일. 돈을 더 늦게 받았다면 그날부터 |
| 일부 투자상품, 자문 | 서류를 받고 7일 |

대출을 철회하려면 원금과 그동안의 이자, 비용을 돌려줘야 해요.

## 다툼이 생기면
금융감독원([1332](tel:1332))에 분쟁조정을 신청할 수 있어요. 조정안을 받고 **20일 안에 답하지 않으면 거절**한 것으로 봐요.`,
    ],
    en: [
      'You can withdraw from insurance and loans too',
      `Financial products have a period for second thoughts (Financial Consumer Protection Act, article 46). Some are excluded, so read your papers too.

| Product | Period |
|---|---|
| Insurance | The earlier of 15 days from getting the policy and 30 days from applying |
| Loan | 14 days from the papers, or from the payout if later |
| Some investments, advice | 7 days from the papers |

To withdraw from a loan you must repay the principal, the interest so far and the costs.

## If there is a dispute
Apply to the Financial Supervisory Service, [1332](tel:1332), for mediation. **Not answering its proposal within 20 days counts as refusing it.**`,
    ],
  },
  {
    slug: 'prepaid-plans',
    category: 'finance',
    ko: [
      '상조와 적립식 여행 상품에 가입할 때',
      `장례, 혼례, 여행 비용을 미리 나눠 내는 계약은 계약서를 받은 날부터 **14일** 안에 서면으로 철회할 수 있어요. 계약서를 받지 못했다면 계약일부터 3개월이에요(할부거래법 제24조).

## 서명하기 전에
- "사은품"이라는 가전제품이 **별도의 할부 계약**은 아닌지 물어보세요.
- 중간에 해지하면 얼마를 돌려받는지 표로 받아 두세요.
- 만기 환급이 언제부터 되는지 확인하세요.

## 가입한 뒤에
계약서와 납입 내역을 가족도 아는 곳에 두고, 주소와 연락처가 바뀌면 업체에 알리세요. 해지나 환급을 거절당하면 [1372](tel:1372)와 상담하세요.`,
    ],
    en: [
      'Joining a prepaid funeral or travel plan',
      `You can withdraw in writing from a prepaid funeral, wedding or travel plan (상조) within **14 days** of getting the contract. If you got none, you have 3 months from the day you agreed (Instalment Transactions Act, article 24).

## Before you sign
- Ask whether the "free" appliance is really **a separate instalment contract**.
- Get a table of what comes back if you cancel early.
- Check when the promised full refund becomes due.

## Afterwards
Keep the contract and your payment record where your family can find them, and tell the company when your address changes. If it refuses to cancel or refund, call [1372](tel:1372).`,
    ],
  },
];
