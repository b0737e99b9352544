import * as invented from './invented.ts';
import * as publishers from './publishers.ts';

const json = (value) => [JSON.stringify(value)];

function service(row, answer, files) {
  return (days) => {
    const rows = days.map((day, index) => row(index + 1, day));
    return { answer: answer(rows), files: files(rows) };
  };
}

/** By source id: given the days of some invented notices, its service's `answer` and the same notices as `files`. */
export const INVENTED_SERVICES = {
  'eu-safety-gate': service(
    (number, day) => invented.gateReport(day, [invented.gateAlert(number)]),
    (reports) => publishers.safetyGate({ ...reports }),
    (reports) => reports,
  ),
  'us-fda': service(invented.fdaRow, publishers.openFda, (results) => json({ results })),
  'us-cpsc': service(invented.cpscRow, publishers.cpsc, json),
  'us-nhtsa': service(invented.nhtsaRow, publishers.nhtsa, json),
  'ca-recalls': service(invented.canadaRow, publishers.healthCanada, json),
  'uk-fsa': service(invented.fsaAlert, publishers.foodAlerts, (items) => json({ items })),
  'uk-opss': service(invented.opssNotice, publishers.govUk, (notices) => notices.flatMap(json)),
  'fr-rappelconso': service(invented.rappelRow, publishers.rappelConso, (results) => json({ results })),
  'au-accc': service(
    invented.acccItem,
    (items) => publishers.accc(invented.acccFeed(items)),
    (items) => [invented.acccFeed(items)],
  ),
};
