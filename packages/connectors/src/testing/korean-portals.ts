/** Korean portals' replies, written from their contracts. Each `…Service` answers requests as its portal pages them. */

export const elements = (fields) =>
  Object.entries(fields)
    .map(([name, value]) => `<${name}><![CDATA[${value ?? ''}]]></${name}>`)
    .join('');

const listed = (tag, rows) => rows.map((row) => `<${tag}>${elements(row)}</${tag}>`).join('');
const pageOf = (rows, page, size) => rows.slice((page - 1) * size, page * size);

export const numbered = (count, row) => Array.from({ length: count }, (_, index) => row(count - index));

const consumer24Root = (inner) =>
  `<ns2:selectCntntsForOpenAPIResponse xmlns:ns2="http://www.consumer.go.kr/openapi">${inner}</ns2:selectCntntsForOpenAPIResponse>`;

export const consumer24Error = (code) => consumer24Root(`<return><code>${code}</code><codeMsg>에러</codeMsg></return>`);

export const consumer24Reply = (rows, total = rows.length) =>
  rows.length === 0
    ? consumer24Error('30')
    : consumer24Root(
        `<channel><return><allCnt>${total}</allCnt><code>00</code>${listed('content', rows)}</return></channel>`,
      );

/** `keys` gives each list's own key. */
export const consumer24Service =
  (rows, keys) =>
  ({ query }) => {
    if (!query.serviceKey) return { body: consumer24Error('40') };
    if (query.serviceKey !== keys[query.cntntsId]) return { body: consumer24Error('50') };
    if (query.cntPerPage > 100) return { body: consumer24Error('41') };
    const list = rows.filter((row) => row.cntntsId === query.cntntsId);
    return { body: consumer24Reply(pageOf(list, query.pageNo, query.cntPerPage), list.length) };
  };

export const foodSafetyError = (service, CODE) => ({ [service]: { total_count: '0', RESULT: { CODE, MSG: '에러' } } });

export const foodSafetyReply = (service, row, total = row.length) =>
  row.length === 0
    ? foodSafetyError(service, 'INFO-200')
    : { [service]: { total_count: String(total), row, RESULT: { CODE: 'INFO-000' } } };

export const foodSafetyService =
  (service, rows, key) =>
  ({ url }) => {
    const [, , given, name, format, start, end] = url.pathname.split('/').map(decodeURIComponent);
    if (given !== key) return { body: `<script>alert('인증키가 유효하지 않습니다. ${given}');</script>` };
    if (name !== service || format !== 'json') return { json: foodSafetyError(name, 'ERROR-310') };
    if (end - start >= 1000) return { json: foodSafetyError(name, 'ERROR-336') };
    return { json: foodSafetyReply(service, rows.slice(start - 1, end), rows.length) };
  };

export const safetyKoreaReply = (rows) =>
  rows.length === 0 ? { resultCode: '2004', resultMsg: 'No Data' } : { resultCode: 2000, resultData: rows };

export const safetyKoreaService =
  (path, rows, key) =>
  ({ url, query, headers }) => {
    if (url.pathname.endsWith('accessDeniedByKey.json')) return { json: { resultCode: '4000' } };
    if (headers.authkey !== key) {
      return {
        status: 302,
        headers: { location: 'https://www.safetykorea.kr/openapi/api/error/accessDeniedByKey.json' },
      };
    }
    if (url.pathname !== `/openapi/api/${path}`) return undefined;
    if (!query.conditionValue) return { json: { resultCode: '4005' } };
    const found = rows.filter((row) => row[query.conditionKey]?.startsWith(query.conditionValue));
    return { json: safetyKoreaReply(found.slice(0, 1000)) };
  };

export const gatewayError = (code) =>
  `<OpenAPI_ServiceResponse><cmmMsgHeader><errMsg>SERVICE ERROR</errMsg><returnReasonCode>${code}</returnReasonCode></cmmMsgHeader></OpenAPI_ServiceResponse>`;

export const mfdsReply = (rows, totalCount = rows.length) => ({
  header: { resultCode: '00', resultMsg: 'NORMAL SERVICE.' },
  body: { totalCount, ...(rows.length > 0 && { items: rows }) },
});

/** `operations` gives the rows of each, by the last part of its path. */
export const mfdsService =
  (operations, key) =>
  ({ url, query }) => {
    const rows = operations[url.pathname.split('/').at(-1)];
    if (!rows) return { status: 500, body: 'Unexpected errors' };
    if (query.serviceKey !== key) return { status: 403, body: gatewayError('30') };
    return { json: mfdsReply(pageOf(rows, query.pageNo, query.numOfRows), rows.length) };
  };

/** `editions` gives each one's rows by its date. */
export const odcloudService =
  (id, editions, key) =>
  ({ url, query }) => {
    if (url.pathname === '/oas/docs' && query.namespace === `${id}/v1`) {
      const paths = Object.keys(editions).map((date) => [
        `/${id}/v1/uddi:e-${date}`,
        { get: { summary: `자료_${date}` } },
      ]);
      return { json: { paths: Object.fromEntries(paths.reverse()) } };
    }
    if (query.serviceKey !== key) return { status: 401, json: { code: query.serviceKey ? -4 : -401, msg: '인증키' } };
    const rows = editions[url.pathname.replace(`/api/${id}/v1/uddi:e-`, '')];
    return rows && { json: { totalCount: rows.length, data: pageOf(rows, query.page, query.perPage) } };
  };

export const ecolifeReply = (rows, count = rows.length, code = '0000') =>
  `<rows><count>${count}</count><resultcode>${code}</resultcode>${listed('row', rows)}</rows>`;

export const ecolifeService =
  (rows, key) =>
  ({ query }) => {
    if (query.AuthKey !== key) return { body: ecolifeReply([], 0, '9001') };
    if (query.ServiceName === 'violtProductDetail') {
      return { body: ecolifeReply(rows.filter((row) => row.prdt_mstr_no === query.prdtMstrNo)) };
    }
    const page = pageOf(rows, query.PageNum, query.PageCount).map(({ violt_cn, action_cn, ...row }) => row);
    return { body: ecolifeReply(page, rows.length) };
  };

/** Serves the rows of the survey's file as its API does. */
export function priceService(rows, key) {
  const [products, shops] = ['상품명', '판매업소'].map((column) => [...new Set(rows.map((row) => row[column]))]);
  const reply = (tag, list) => ({
    body: `<response><result>${listed(tag, list)}</result><resultCode>00</resultCode></response>`,
  });
  return ({ url, query }) => {
    const operation = url.pathname.split('/').at(-1);
    if (query[operation.endsWith('.do') ? 'ServiceKey' : 'serviceKey'] !== key) return { body: gatewayError('30') };
    if (operation === 'getProductInfoSvc.do') {
      return reply(
        'item',
        products.map((goodName, goodId) => ({ goodId, goodName })),
      );
    }
    if (operation === 'getStoreInfoSvc.do') {
      return reply(
        'iros.openapi.service.vo.entpInfoVO',
        shops.map((entpName, entpId) => ({ entpId, entpName })),
      );
    }
    if (operation !== 'getProductPriceInfoSvc') return undefined;
    const prices = rows
      .filter((row) => row.상품명 === products[query.goodId] && row.조사일.replaceAll('-', '') === query.goodInspectDay)
      .map((row) => ({ entpId: shops.indexOf(row.판매업소), goodPrice: row.판매가격 }));
    return reply('iros.openapi.service.vo.goodPriceVO', prices);
  };
}

export function csvOf(rows) {
  const lines = [Object.keys(rows[0]), ...rows.map(Object.values)];
  return `\uFEFF${lines.map((cells) => `${cells.map((cell) => `"${String(cell ?? '').replaceAll('"', '""')}"`).join()}\r\n`).join('')}`;
}
