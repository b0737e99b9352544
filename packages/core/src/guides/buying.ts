import type { Guide } from './guide.ts';

export const BUYING_GUIDES: Guide[] = [
  {
    slug: 'online-withdrawal',
    category: 'online',
    ko: [
      '온라인 주문은 7일 안에 철회할 수 있어요',
      `온라인 쇼핑과 TV 홈쇼핑은 계약서를 받은 날, 물건이 더 늦게 왔다면 **물건을 받은 날부터 7일** 안에 청약을 철회할 수 있어요(전자상거래법 제17조).

## 이렇게 하세요
1. 판매자에게 **글로** 알리고 화면을 저장하세요. 서면은 보낸 날 효력이 생겨요.
2. 물건을 돌려보내고 송장을 보관하세요. 단순 변심이면 반품비는 소비자가 내요.
3. 판매자는 물건을 돌려받고 3영업일 안에 환급해야 해요.

## 알아 두세요
- 내용물을 확인하려고 포장을 뜯은 것은 훼손이 아니에요.
- 사용해서 가치가 크게 떨어졌거나 주문 제작한 물건 등은 예외일 수 있어요.
- 광고와 다르면 받은 날부터 3개월, 안 날부터 30일 안에 철회할 수 있어요.

**상담을 신청해도 철회가 되지는 않아요.** 판매자에게 먼저 알리세요.`,
    ],
    en: [
      'You have 7 days to withdraw from an online order',
      `For online and TV shopping you can withdraw within **7 days** of getting the contract, or the goods if they came later (E-Commerce Act, article 17).

## What to do
1. Tell the seller **in writing** and save a copy. A written notice counts from the day you send it.
2. Return the goods and keep the waybill. If you changed your mind, you pay for the return.
3. The seller must refund within 3 business days of getting them back.

## Good to know
- Opening the box to check is not damage.
- Goods that lost much value through use, or were made to order, can be exceptions.
- If it is not as advertised, you have 3 months from delivery and 30 days from finding out.

**Asking for counselling is not a withdrawal.** Tell the seller first.`,
    ],
  },
  {
    slug: 'buying-from-abroad',
    category: 'online',
    ko: [
      '해외 직구, 결제하기 전에',
      `판매자가 외국에 있으면 국내의 7일 청약철회를 **기대하기 어려울 수 있어요**. 결제 전에 반품 조건과 판매자 주소를 확인하세요.

## 살 때
- 계좌 송금보다 신용카드로 결제하세요.
- 주문 내역, 상품 페이지, 주고받은 메일을 저장하세요.
- 영문 제품명으로 해외 리콜을 찾아보세요.

## 문제가 생기면
1. 판매자에게 글로 요구하세요.
2. 카드사에 **차지백**(이의 제기)을 문의하세요. 보통 거래일부터 120일 안팎이지만 카드사마다 달라요.
3. [국제거래 소비자포털](https://crossborder.kca.go.kr)에 상담을 신청하세요.

주소가 국내에 있는 구매대행 업체와의 문제는 [1372](tel:1372)가 맡아요.`,
    ],
    en: [
      'Before you pay a shop abroad',
      `With a seller outside Korea, **do not count on** Korea's 7-day withdrawal. Read the return terms and find the seller's address before paying.

## When you buy
- Pay by credit card, not by bank transfer.
- Save the order, the listing and every e-mail.
- Search overseas recalls by the product's name.

## If it goes wrong
1. Make your demand to the seller in writing.
2. Ask your card issuer about a **chargeback**. The limit is often about 120 days from the payment, but it varies.
3. Apply to the [Cross-Border Consumer Portal](https://crossborder.kca.go.kr).

For a buying agent with a Korean address, call [1372](tel:1372).`,
    ],
  },
  {
    slug: 'fake-shops',
    category: 'online',
    ko: [
      '가짜 쇼핑몰을 알아보는 법',
      `## 이런 곳은 멈추세요
- 값이 터무니없이 싸고 **계좌 이체만** 받아요.
- 사업자 정보가 없거나, 예금주가 상호와 달라요.
- 메신저로 옮겨서 따로 결제하자고 해요.
- 환불하려면 돈을 더 보내라고 해요.

## 이미 보냈다면
1. 더 보내지 마세요.
2. 이체 내역, 계좌번호, 대화 전체, 판매 화면을 저장하세요.
3. 경찰 [사이버범죄 신고시스템](https://ecrm.police.go.kr)에 신고하세요. 급하면 [112](tel:112)예요.

물건 거래를 가장한 사기는 보이스피싱과 달리 계좌 지급정지가 되지 않을 수 있어요. 카드로 냈다면 카드사에도 바로 알리세요.`,
    ],
    en: [
      'How to spot a fake shop',
      `## Stop if
- the price is absurdly low and it takes **only bank transfers**;
- there are no business details, or the account is in another name;
- it moves you to a messenger to pay;
- it asks for more money before it will refund.

## If you have paid
1. Send nothing more.
2. Save the transfer slip, the account number, the whole chat and the listing.
3. Report it to the police [cybercrime system](https://ecrm.police.go.kr), or call [112](tel:112) if it is urgent.

Unlike with voice phishing, a bank may be unable to freeze the account for fraud dressed as a sale. If you paid by card, tell the issuer at once.`,
    ],
  },
  {
    slug: 'second-hand',
    category: 'online',
    ko: [
      '중고 거래에는 7일 철회가 없어요',
      `개인끼리의 거래에는 전자상거래법의 청약철회가 **적용되지 않고**, 한국소비자원도 피해구제를 맡지 않아요.

## 거래할 때
- 직접 보고 사거나 플랫폼 안의 결제 기능을 쓰세요. 상대가 보낸 결제 링크는 누르지 마세요.
- 게시글과 대화를 저장하세요.
- 유모차, 카시트, 전기제품은 모델명으로 **예전 리콜까지** 찾아보세요.

## 다툼이 생기면
- 설명과 다른 물건: 전자문서·전자거래분쟁조정위원회([1661-5714](tel:1661-5714))
- 돈만 받고 사라짐: 경찰 [사이버범죄 신고시스템](https://ecrm.police.go.kr)`,
    ],
    en: [
      'Second-hand deals have no 7-day withdrawal',
      `The E-Commerce Act's withdrawal **does not apply** between private people, and the Korea Consumer Agency does not take these disputes.

## When you deal
- See it in person, or pay inside the platform. Never follow a payment link that the other side sends.
- Save the post and the chat.
- For strollers, car seats and electrical goods, search **old recalls too** by the model.

## If there is a dispute
- Not as described: the E-Commerce Mediation Committee, [1661-5714](tel:1661-5714).
- They took the money and vanished: the police [cybercrime system](https://ecrm.police.go.kr).`,
    ],
  },
  {
    slug: 'subscriptions',
    category: 'online',
    ko: [
      '무료 체험이 유료로 바뀌기 전에',
      `정기 결제 요금을 올리거나 무료에서 유료로 바꾸려면 사업자는 그 전 **30일 안에 동의**를 받아야 해요(전자상거래법 제13조).

## 가입할 때
- 유료로 바뀌는 날과 금액이 나온 화면을 저장하세요.
- 해지 방법을 먼저 확인하세요. 앱을 지워도 구독은 끝나지 않아요.

## 모르는 결제가 있다면
1. 먼저 해지하고 완료 화면을 저장하세요.
2. 언제 동의를 받았는지 사업자에게 글로 묻고 환급을 요청하세요.
3. 해결되지 않으면 [1372](tel:1372)와 상담하세요. 게임과 영상, 웹툰은 콘텐츠분쟁조정위원회([1588-2594](tel:1588-2594))도 맡아요.`,
    ],
    en: [
      'Before a free trial turns into a bill',
      `To raise a subscription's price, or turn it from free to paid, a business needs **your consent in the 30 days before** (E-Commerce Act, article 13).

## When you sign up
- Save the screen that shows the date and amount of the first charge.
- Find out how to cancel. Deleting an app does not end its subscription.

## If you find a charge that you did not expect
1. Cancel first, and save the confirmation.
2. Ask the business in writing when you consented, and ask for a refund.
3. If that fails, call [1372](tel:1372). For games, video and webtoons there is also the Content Dispute Resolution Committee, [1588-2594](tel:1588-2594).`,
    ],
  },
  {
    slug: 'keeping-evidence',
    category: 'goods',
    ko: [
      '환불을 요구하기 전에 증거부터',
      `## 어떤 분쟁이든 필요해요
- 계약서나 주문 내역, 결제 증빙
- 판매자의 이름과 주소
- 날짜가 보이는 문자, 메일, 채팅
- 하자 사진과 모델명, 수리 기록

다치거나 불이 났다면 **제품 자체**가 가장 중요한 증거예요. 넘겨주기 전에 사진을 찍고 인수증을 받으세요.

## 순서
1. 판매자에게 원하는 것을 글로 요구하세요.
2. 해결되지 않으면 [1372](tel:1372)와 상담하세요.
3. 그래도 안 되면 한국소비자원에 피해구제를 신청하세요.

같은 일을 다른 분쟁조정 기구에도 신청하면 먼저 낸 사건이 끝날 수 있어요. 한 곳을 정해 진행하세요.`,
    ],
    en: [
      'Gather evidence before you ask for a refund',
      `## Every dispute needs
- the contract or order, and proof of payment;
- the seller's name and address;
- messages that show their dates;
- photos of the defect and the model, and any repair records.

After an injury or a fire, **the product itself** matters most. Photograph it and get a receipt before you hand it over.

## In order
1. Tell the seller in writing what you want.
2. If that fails, call [1372](tel:1372). For an interpreter, call [043-880-5400](tel:043-880-5400).
3. Then apply to the Korea Consumer Agency for redress.

Filing the same matter with a second mediation body can end the first case, so choose one.`,
    ],
  },
];
