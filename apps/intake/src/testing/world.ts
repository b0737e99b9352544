import { Refusal } from '@consumer-safety/core/api/refusal';
import { Queue } from '@consumer-safety/core/redress/queue';
import { Tracking } from '@consumer-safety/core/redress/tracking';
import { IN_MEMORY, openSqlite } from '@consumer-safety/service/sqlite-database';
import { openCase } from '../access.ts';
import { CaseStore } from '../case-store.ts';
import { Intake } from '../intake.ts';
import { INTAKE_SCHEMA } from '../schema.ts';

const never = new Promise(() => {});

/** A phone and an intake, both the real code, joined by a disk and a network that fail as `fault(kind)` says. */
export async function createWorld(fault = () => false) {
  const store = new CaseStore(await openSqlite(IN_MEMORY, INTAKE_SCHEMA));
  const world = {
    clock: Date.now(),
    disk: new Map(),
    secrets: new Map(),
    tries: { failures: 0, lockedUntil: 0 },
    late: [],
    underWay: [],
    answers: [],
    onWrite: () => {},
    sends: 0,
    store,
    /** The product of each committed case by its number, for checks that cannot wait for a query. */
    filed: new Map(),
  };
  const transaction = store.transaction.bind(store);
  store.transaction = (work) =>
    transaction(async (cases) => {
      const result = await work(cases);
      for (const { caseNumber, form } of await cases.all()) world.filed.set(caseNumber, form.product);
      return result;
    });
  const settings = { store, bodyIds: ['kca'], practice: false, proofCost: 2, now: () => Date.now() };
  const intake = new Intake(settings);

  /** A crashed app does nothing more: its calls never return. */
  world.boot = () => {
    const life = { over: false };
    const locks = new Map();
    const guarded =
      (work) =>
      async (...args) => {
        for (let turns = fault('slow') ? 20 : 1; turns > 0; turns--) await undefined;
        return life.over ? never : work(...args);
      };
    const crash = () => {
      life.over = true;
      world.boot();
      return never;
    };
    const write = (work) =>
      guarded((...args) => {
        if (fault('crash')) return crash();
        if (fault('full disk')) throw new Error('ENOSPC');
        const result = work(...args);
        return fault('crash') ? crash() : result;
      });
    const call = (work) =>
      guarded(async (...args) => {
        if (fault('offline')) throw new Error('offline');
        if (fault('5xx')) throw new Refusal(fault('slow') ? 429 : 503, 'busy', 'busy');
        if (fault('timeout')) {
          world.late.push(() => world.underWay[world.underWay.push(work(...args).catch(() => {})) - 1]);
          throw new Error('timeout');
        }
        world.underWay.push(work(...args));
        const reply = await world.underWay.at(-1);
        if (fault('lost reply')) throw fault('slow') ? new Refusal(502, 'gateway', 'gateway') : new Error('lost');
        return life.over ? never : reply;
      });

    const ports = {
      now: () => world.clock,
      newId: () => crypto.randomUUID(),
      exclusively(name, work) {
        // Two tabs on an address without https have no lock between them.
        const done = name === 'send' && fault('no lock') ? work() : (locks.get(name) ?? Promise.resolve()).then(work);
        locks.set(
          name,
          done.catch(() => {}),
        );
        return done;
      },
      requests: {
        all: guarded(() => [...world.disk.values()]),
        get: guarded((id) => world.disk.get(id)),
        update: write((id, change) => {
          const [before, after] = [world.disk.get(id), change(world.disk.get(id))];
          world.onWrite(before, after);
          if (after) world.disk.set(id, after);
          return after;
        }),
      },
      tries: {
        read: guarded(() => world.tries),
        update: write((change) => Object.assign(world, { tries: change(world.tries) }).tries),
      },
      secrets: {
        get: guarded((name) => world.secrets.get(name)),
        set: write((name, value) => void world.secrets.set(name, value)),
        delete: write((name) => void world.secrets.delete(name)),
      },
      hasFile: guarded(() => !fault('missing file')),
      backend: {
        isPractice: call(async () => fault('other backend')),
        submit: call(async (fields) => {
          world.sends++;
          if (fault('4xx')) throw new Refusal(400, 'bad_parameter', 'refused');
          return intake.submit(fields, []);
        }),
        cancel: call((envelope) => intake.cancel(envelope)),
        status: call(async (caseNumber, authorization) => {
          const earlier = world.answers.find(([number]) => number === caseNumber)?.[1];
          const answer = await openCase(settings, caseNumber, authorization);
          world.answers.push([caseNumber, answer]);
          if (earlier && fault('late answer')) return earlier;
          return fault('repeated events') ? { ...answer, history: [...answer.history, ...answer.history] } : answer;
        }),
      },
    };
    Object.assign(world, { queue: new Queue(ports), tracking: new Tracking(ports), kill: crash });
  };
  world.boot();
  return world;
}
