// Each function takes a publisher's rows and answers as its service does, with its paging, limits and errors.
import { hash } from 'node:crypto';

const descending = (key) => (one, other) => String(key(other)).localeCompare(String(key(one)));

/** `reports` maps a report's id to its XML. */
export function safetyGate(reports) {
  const API = '/safety-gate-alerts/api/download/weeklyReport';
  const entry = ([id, xml]) =>
    `<weeklyReport><reference>Report-${id}</reference><publicationDate>${/<report_date>(.*?)</.exec(xml)[1]}</publicationDate><URL>https://ec.europa.eu${API}/detail/xml/${id}?language=en&amp;search=WEB_REPORT%7C:%7C${id}</URL></weeklyReport>`;
  return ({ url, query }) => {
    if (url.pathname === `${API}/list/xml/en`)
      return { body: `<index>${Object.entries(reports).map(entry).join('')}</index>` };
    const id = url.pathname.slice(`${API}/detail/xml/`.length);
    if (!reports[id]) return undefined;
    return query.search === `WEB_REPORT|:|${id}` ? { body: reports[id] } : { status: 400 };
  };
}

export function openFda(rows, lastUpdated = new Date().toISOString().slice(0, 10)) {
  const ENDPOINTS = { Food: 'food', Devices: 'device' };
  const PARAMETERS = ['search', 'sort', 'count', 'limit', 'skip', 'search_after', 'api_key'];
  const error = (status, code, message) => ({ status, json: { error: { code, message } } });
  return ({ url, query }) => {
    const [, from, to] = /^report_date:\[(\d{8}) TO (\d{8})\]$/.exec(query.search) ?? [];
    const limit = Number(query.limit ?? 1);
    const names = [...url.searchParams.keys()];
    const isKnown = names.every((name) => PARAMETERS.includes(name)) && new Set(names).size === names.length;
    if (!from || limit > 1000 || !isKnown || (query.skip && query.search_after))
      return error(400, 'BAD_REQUEST', 'Invalid');
    const found = rows
      .filter((row) => url.pathname === `/${ENDPOINTS[row.product_type] ?? 'drug'}/enforcement.json`)
      .filter((row) => row.report_date >= from && row.report_date <= to)
      .sort(descending((row) => row.report_date));
    const start = Number(query.search_after ?? 0);
    const results = found.slice(start, start + limit);
    if (results.length === 0) return error(404, 'NOT_FOUND', 'No matches found!');
    const next = `https://api.fda.gov${url.pathname}?${new URLSearchParams({ ...query, search_after: start + limit })}`;
    return {
      headers: results.length === limit && query.sort ? { link: `<${next}>; rel="next"` } : {},
      json: { meta: { last_updated: lastUpdated, results: { skip: 0, limit, total: found.length } }, results },
    };
  };
}

export function cpsc(rows) {
  return ({ url, query }) => {
    if (url.pathname !== '/RestWebServices/Recall') return undefined;
    if (query.format !== 'json') return { body: '<Recalls/>' };
    const within = (row, date) =>
      (row[date] ?? '').slice(0, 10) >= (query[`${date}Start`] ?? '') &&
      (row[date] ?? '').slice(0, 10) <= (query[`${date}End`] ?? '9');
    return { json: rows.filter((row) => within(row, 'RecallDate') && within(row, 'LastPublishDate')) };
  };
}

export function healthCanada(rows) {
  return ({ url, headers }) => {
    if (!url.pathname.endsWith('/opendata-donneesouvertes/HCRSAMOpenData.json')) return undefined;
    const body = JSON.stringify(rows);
    const etag = `"${hash('sha1', body, 'hex')}"`;
    return headers['if-none-match'] === etag ? { status: 304 } : { headers: { etag }, body };
  };
}

export function nhtsa(rows) {
  return ({ url, query }) => {
    if (url.pathname !== '/resource/6axg-epim.json') return undefined;
    const [, from, before] =
      /^report_received_date>='(.*?)' AND report_received_date<'(.*?)'$/.exec(query.$where) ?? [];
    if (!from) return { status: 400, json: { error: true, message: 'Could not parse SoQL query' } };
    const start = Number(query.$offset ?? 0);
    const found = rows.filter(({ report_received_date: day }) => day >= from && day < before);
    return {
      json: found
        .sort(descending((row) => row.report_received_date))
        .slice(start, start + Number(query.$limit ?? 1000)),
    };
  };
}

export function rappelConso(rows) {
  return ({ url, query }) => {
    if (!url.pathname.endsWith('/datasets/rappelconso-v2-gtin-trie/records')) return undefined;
    const [, from, before] = /^date_publication>="(.*?)" and date_publication<"(.*?)"$/.exec(query.where) ?? [];
    const [start, limit] = [Number(query.offset ?? 0), Number(query.limit ?? 10)];
    if (!from || limit > 100 || start + limit > 10_000) {
      return { status: 400, json: { error_code: 'InvalidRESTParameterError', message: 'Invalid value' } };
    }
    const found = rows
      .filter(({ date_publication: day }) => day >= from && day < before)
      .sort(descending((row) => row.date_publication));
    return { json: { total_count: found.length, results: found.slice(start, start + limit) } };
  };
}

export function foodAlerts(alerts) {
  return ({ url, query }) => {
    if (url.pathname !== '/food-alerts/id') return undefined;
    const [start, limit] = [Number(query._offset ?? 0), Number(query._limit ?? 50)];
    const found = alerts.filter(({ modified }) => modified >= (query.since ?? ''));
    if (query._sort === '-created') found.sort(descending(({ created }) => created));
    const brief = ({ notation, title, created }) => ({ notation, title, created });
    const items = found.slice(start, start + limit);
    return { json: { meta: { limit }, items: query._view === 'full' ? items : items.map(brief) } };
  };
}

/** `notices` are replies of the content API. `entries` are further search results, whose pages are gone. */
export function govUk(notices, entries = []) {
  const entryOf = ({ base_path, title, description, public_updated_at, details }) => ({
    link: base_path,
    title,
    description,
    public_timestamp: new Date(public_updated_at).toISOString(),
    ...details.metadata,
  });
  return ({ url, query }) => {
    const notice = notices.find(({ base_path }) => url.pathname === `/api/content${base_path}`);
    if (url.pathname !== '/api/search.json') return notice && { json: notice };
    const [start, count] = [Number(query.start ?? 0), Number(query.count ?? 10)];
    if (count > 1500 || query.filter_format !== 'product_safety_alert_report_recall') return { status: 422 };
    const found = [...notices.map(entryOf), ...entries];
    if (query.order === '-public_timestamp') found.sort(descending((entry) => entry.public_timestamp));
    const asked = (entry) => Object.fromEntries(query.fields.split(',').map((name) => [name, entry[name]]));
    return { json: { results: found.slice(start, start + count).map(asked), total: found.length, start } };
  };
}

export function accc(feed) {
  const EMPTY = '<rss version="2.0"><channel><title>RSS Feed</title></channel></rss>';
  return ({ url }) => ({ body: url.pathname === '/rss/feed.xml/psa_recall' ? feed : EMPTY });
}
