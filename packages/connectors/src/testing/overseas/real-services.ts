import { readdirSync, readFileSync } from 'node:fs';
import { shared } from '../real-data.ts';
import * as publishers from './publishers.ts';

const filesIn = (folder) =>
  readdirSync(shared(`data/${folder}`))
    .sort()
    .map((name) => readFileSync(shared(`data/${folder}/${name}`), 'utf8'));

/** As `INVENTED_SERVICES` gives them, from the real files. Of the large sources only a part, unless `whole`. */
export function realServices(whole) {
  const part = (values, count) => (whole ? values : values.slice(-count));
  const rowsOf = (files, key) => files.flatMap((file) => (key ? JSON.parse(file)[key] : JSON.parse(file)));
  const reports = part(filesIn('import/eu-safety-gate'), 8);
  const fda = part(filesIn('import/us-fda'), 1);
  const cpsc = filesIn('import/us-cpsc');
  const canada = part(rowsOf(filesIn('import/ca-recalls')), 600);
  const [fsa, opss, france, accc] = ['uk-fsa', 'uk-opss', 'fr-rappelconso', 'au-accc'].map((id) =>
    filesIn(`replies/${id}`),
  );
  const [notice, { results }] = opss.map((file) => JSON.parse(file));
  const pageless = results.filter(({ link }) => link !== notice.base_path);
  return {
    'eu-safety-gate': { files: reports, answer: publishers.safetyGate({ ...reports }) },
    'us-fda': { files: fda, answer: publishers.openFda(rowsOf(fda, 'results')) },
    'us-cpsc': { files: cpsc, answer: publishers.cpsc(rowsOf(cpsc)) },
    'ca-recalls': { files: [JSON.stringify(canada)], answer: publishers.healthCanada(canada) },
    'uk-fsa': { files: fsa, answer: publishers.foodAlerts(rowsOf(fsa, 'items')) },
    'uk-opss': { files: opss, answer: publishers.govUk([notice], pageless) },
    'fr-rappelconso': { files: france, answer: publishers.rappelConso(rowsOf(france, 'results')) },
    'au-accc': { files: accc, answer: publishers.accc(accc[0]) },
  };
}
