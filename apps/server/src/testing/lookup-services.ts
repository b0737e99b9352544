import * as portal from '@consumer-safety/connectors/testing/korean-portals';

export const LOOKUP_KEY = 'L00kupK3y-0f-the-test';

const radioReply = (fields) => ({ body: `<AnyRoot>${portal.elements(fields)}</AnyRoot>` });

/** All the registries and sources of product facts behind one address, each matching as loosely as the real one. */
export function lookupServices({ kc = [], marks = {}, radio = [], foods = [], products = {} }) {
  return (request) => {
    const { url, query } = request;
    const last = url.pathname.split('/').at(-1);
    if (url.pathname.startsWith('/openapi/api/')) {
      return portal.safetyKoreaService('cert/certificationList.json', kc, LOOKUP_KEY)(request);
    }
    if (url.pathname.startsWith('/openapi/crtfcs/')) {
      if (query.serviceKey !== LOOKUP_KEY) return { body: portal.consumer24Error('50') };
      return {
        body: portal.consumer24Reply((marks[last] ?? []).filter(({ crtfcNo }) => crtfcNo.includes(query.crtfcNo))),
      };
    }
    if (url.pathname.startsWith('/openapi/service/')) {
      const { authYn, ...record } = radio.find(({ mtlCefNo }) => mtlCefNo === query.mtlCefNo) ?? {};
      if (!record.mtlCefNo) return radioReply({ resultCode: '0001' });
      return radioReply({ resultCode: '0000', ...(last === 'getAuthStatus.do' ? { authYn } : record) });
    }
    if (url.pathname.startsWith('/api/v2/product/')) {
      const product = products[last];
      return product
        ? { json: { code: last.padStart(13, '0'), status: 1, product } }
        : { status: 404, json: { status: 0 } };
    }
    return portal.foodSafetyService(
      'C005',
      foods.filter(({ BAR_CD }) => last === `BAR_CD=${BAR_CD}`),
      LOOKUP_KEY,
    )(request);
  };
}
