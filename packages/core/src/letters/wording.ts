import { FACTS } from '../guidance/facts.ts';
import type { Act, Source } from '../guidance/law.ts';
import { PERIODS, type PeriodId } from '../guidance/periods.ts';
import { isMismatch, periodIdsFor } from '../guidance/withdrawal.ts';
import { type Bilingual, both } from '../values/language.ts';
import {
  type Ground,
  groundOf,
  isOnInstalments,
  type Letter,
  type LetterFields,
  type LetterKind,
  purchaseIn,
} from './letter.ts';

export const TITLES: Record<LetterKind, Bilingual> = {
  withdrawal: both('청약철회 통지서', 'Notice of withdrawal'),
  termination: both('계약 해지 통지서', 'Notice ending a contract'),
  refund: both('환불 요청서', 'Request for a refund'),
  instalments: both('할부금 지급 거절(항변권 행사) 통지서', 'Notice stopping instalments'),
};

/** A letter gives each Act its whole name. */
const ACTS: Partial<Record<Act, Bilingual>> = {
  ecommerce: both('「전자상거래 등에서의 소비자보호에 관한 법률」', 'the E-Commerce Consumer Protection Act'),
  doorToDoor: both('「방문판매 등에 관한 법률」', 'the Door-to-Door Sales Act'),
  instalments: both('「할부거래에 관한 법률」', 'the Instalment Transactions Act'),
  finance: both('「금융소비자 보호에 관한 법률」', 'the Financial Consumer Protection Act'),
};

function cited(source: Source, paragraph?: number): Bilingual[] {
  const act = 'act' in source && ACTS[source.act];
  if (!act) return [];
  return [
    both(
      `${act.ko} 제${source.article}조${paragraph ? ` 제${paragraph}항` : ''}`,
      `article ${source.article}${paragraph ? `(${paragraph})` : ''} of ${act.en}`,
    ),
  ];
}

const isDistanceSale = (id: PeriodId): boolean => id === 'online' || id === 'door' || id === 'phone';

function paragraphOf(id: PeriodId, ground: Ground): number | undefined {
  if (!isDistanceSale(id)) return id === 'multi-level' ? 1 : id === 'distributor' ? 2 : undefined;
  // Faulty or missing goods may come under either paragraph, so the letter leans on the whole article.
  return ground === 'changed-mind' ? 1 : ground === 'not-as-described' ? 3 : undefined;
}

/** The articles that give this purchase a right of withdrawal. Where we know of none, the letter cites none. */
export function withdrawalArticles(fields: LetterFields, ground: Ground): Bilingual[] {
  return periodIdsFor(purchaseIn(fields))
    .filter((id) => !isMismatch(id))
    .flatMap((id) => cited(PERIODS[id].source, paragraphOf(id, ground)));
}

function under(articles: Bilingual[]): Bilingual {
  if (articles.length === 0) return both('', '');
  return both(
    `${articles.map(({ ko }) => ko).join(' 및 ')}에 따라 `,
    `, under ${articles.map(({ en }) => en).join(' and ')}`,
  );
}

const REASONS: Record<Ground, Bilingual | undefined> = {
  'changed-mind': undefined,
  leaving: undefined,
  'not-as-described': both(
    '공급받은 상품이 표시·광고 또는 계약의 내용과 다릅니다.',
    'What was supplied differs from what was advertised or agreed.',
  ),
  'not-supplied': both(
    '계약한 상품 또는 서비스의 전부나 일부가 공급되지 않고 있습니다.',
    'All or part of the goods or service agreed is not being supplied.',
  ),
  defect: both('공급받은 상품에 하자가 있습니다.', 'What was supplied is defective.'),
  recall: both('공급받은 상품은 리콜 대상으로 공고된 제품입니다.', 'What was supplied has been announced as recalled.'),
  ended: both(
    '본인은 판매자에게 이 계약의 철회 또는 해지를 통지하였습니다.',
    'I have told the seller that I withdraw from or end this contract.',
  ),
};

type Clauses = Record<string, Bilingual | undefined | false>;

const REPLY_IN_A_WEEK = both(
  '이 통지를 받은 날부터 7일 이내에 처리하고 그 결과를 서면으로 알려 주십시오.',
  'Please do this within 7 days of receiving this notice, and tell me in writing.',
);

const REPAY_LOAN = both(
  '돌려드려야 할 원금, 이자와 비용의 금액과 납부 방법을 바로 알려 주십시오.',
  'Please tell me at once how much principal, interest and costs I must repay, and how.',
);

function refundOnWithdrawal(hasGoods: boolean, atADistance: boolean): Bilingual {
  if (atADistance && hasGoods)
    return both(
      '상품을 반환할 방법을 알려 주시고, 반환받은 날(반환할 상품이 없으면 철회한 날)부터 3영업일 이내에 대금을 환급해 주십시오.',
      'Please tell me how to return the goods, and refund the price within 3 business days of getting them back or, if there is nothing to return, of this withdrawal.',
    );
  if (atADistance)
    return both(
      '철회한 날부터 3영업일 이내에 대금을 환급해 주십시오.',
      'Please refund the price within 3 business days of this withdrawal.',
    );
  return both(
    `${hasGoods ? '상품을 반환할 방법을 알려 주시고, ' : ''}이미 지급한 금액을 지체 없이 환급해 주십시오.`,
    `Please ${hasGoods ? 'tell me how to return the goods, and ' : ''}refund what I have paid without delay.`,
  );
}

function withdrawal(fields: LetterFields, ground: Ground): Clauses {
  const { contract } = fields;
  const articles = withdrawalArticles(fields, ground);
  const basis = under(articles);
  const sale = periodIdsFor(purchaseIn(fields)).find(isDistanceSale);
  const hasGoods = ground !== 'not-supplied' && (!contract || contract === 'multi-level' || contract === 'distributor');
  return {
    notice:
      articles.length > 0
        ? both(`본인은 ${basis.ko}이 계약의 청약을 철회합니다.`, `I withdraw from this contract${basis.en}.`)
        : both('본인은 이 계약의 취소를 요청합니다.', 'I ask to cancel this contract.'),
    demand: contract === 'loan' ? REPAY_LOAN : refundOnWithdrawal(hasGoods, sale !== undefined),
    costs:
      sale &&
      hasGoods &&
      (sale !== 'online' || ground !== 'changed-mind') &&
      both(
        '반환에 드는 비용은 판매자가 부담하며, 위약금은 청구할 수 없습니다.',
        'The seller bears the cost of the return, and may charge no penalty.',
      ),
    charges:
      isOnInstalments(fields) &&
      both('이 계약에 따른 할부금의 청구를 중지해 주십시오.', 'Please stop charging instalments under this contract.'),
  };
}

function termination(fields: LetterFields, ground: Ground): Clauses {
  const basis = under(fields.sellerKind !== 'business' || fields.contract ? [] : cited(FACTS['end-any-time'].source));
  return {
    notice: both(
      `본인은 ${basis.ko}이 통지가 도달한 날로 이 계약을 해지합니다.`,
      `I end this contract on the day that this notice reaches you${basis.en}.`,
    ),
    demand:
      ground === 'not-supplied'
        ? both(
            '귀사의 사정으로 인한 해지이므로 위약금을 공제하지 말고 이용하지 못한 부분의 대금을 환급하고, 계산 내역을 알려 주십시오.',
            'Since the cause lies with you, please refund the unused part with no penalty deducted, and show me the calculation.',
          )
        : both(
            '이용하지 않은 부분의 대금을 환급하고, 공제하는 금액이 있다면 그 계산 내역을 알려 주십시오.',
            'Please refund the unused part, and show me the calculation of anything that you deduct.',
          ),
    charges: both('해지한 뒤에는 대금을 더 청구하지 마십시오.', 'Please charge nothing more after it ends.'),
    reply: REPLY_IN_A_WEEK,
  };
}

function refund(_fields: LetterFields, ground: Ground): Clauses {
  return {
    demand: both('이에 대금 전액의 환급을 요청합니다.', 'I therefore ask for a full refund.'),
    collection:
      ground !== 'not-supplied' &&
      both('상품을 회수할 방법을 알려 주십시오.', 'Please tell me how the goods will be collected.'),
    reply: REPLY_IN_A_WEEK,
  };
}

function instalments(): Clauses {
  const basis = under(cited(FACTS['stop-instalments'].source));
  return {
    notice: both(
      `본인은 ${basis.ko}아직 지급하지 않은 나머지 할부금의 지급을 거절합니다.`,
      `I refuse to pay the instalments that are still unpaid${basis.en}.`,
    ),
    demand: both(
      '나머지 할부금의 청구를 중지해 주십시오. 받아들이지 않는 경우에는 이 통지를 받은 날부터 7영업일 이내에 그 이유를 서면으로 알려 주십시오.',
      'Please stop charging them. If you do not accept this, give me your reasons in writing within 7 business days of receiving this notice.',
    ),
  };
}

const CLAUSES = { withdrawal, termination, refund, instalments };

/** What a notice says after the purchase: why it is sent, and then what it declares and asks, by paragraph name. */
export function wordingOf(letter: Letter): { reason?: Bilingual; clauses: Clauses } {
  const ground = groundOf(letter);
  return { reason: REASONS[ground], clauses: CLAUSES[letter.kind](letter.fields, ground) };
}
