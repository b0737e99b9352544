import { BODIES, GENERAL_BODY_ID } from '@consumer-safety/core/redress/bodies';
import { CASE_STATUSES, STAGES } from '@consumer-safety/core/redress/case-status';
import { openIntake } from '@consumer-safety/intake/open-intake';
import { COPYABLE_INTAKE } from '@consumer-safety/intake/schema';
import { Command, Option } from 'commander';
import { addBackupCommands } from './backup.ts';
import { list, show, update } from './intake-cases.ts';
import { listen } from './listen.ts';
import { dataOption, hostOption, jsonOption, portOption } from './options.ts';
import { print } from './output.ts';

const BODY_IDS = BODIES.map(({ id }) => id);

async function conform(url: string, { body }: { body: string }): Promise<void> {
  const { conformanceChecks } = await import('@consumer-safety/intake/conformance');
  for (const [name, check] of Object.entries(conformanceChecks(url, body))) {
    await check().then(
      () => print(`ok      ${name}`),
      (error: Error) => {
        print(`FAILED  ${name}\n${error.message}`);
        process.exitCode = 1;
      },
    );
  }
}

export function intakeCommand(): Command {
  const intake = new Command('intake').description("run a redress body's intake, and work on its cases");
  const bodyOption = (): Option =>
    new Option('--body <id>', 'the body that it answers for').choices(BODY_IDS).default(GENERAL_BODY_ID);
  const sub = (usage: string, description: string): Command =>
    intake.command(usage).description(description).addOption(dataOption());

  sub('serve', 'take requests')
    .addOption(bodyOption())
    .addOption(portOption(8081))
    .addOption(hostOption())
    .action(async (options: { data: string; body: string; host: string; port: number }) => {
      const app = await openIntake(options.data, [options.body], false, process.env);
      print(`The intake for ${options.body} is at ${await listen(app, options)}`);
    });
  sub('list', 'list the cases').addOption(jsonOption()).action(list);
  sub('show <case>', 'show one case')
    .option('--attachments <dir>', 'write its files into this folder')
    .addOption(jsonOption())
    .action(show);
  sub('update <case>', 'move a case forward')
    .addOption(new Option('--status <status>').choices(CASE_STATUSES))
    .addOption(new Option('--stage <stage>').choices(STAGES))
    .option('--due <day>', 'when an answer or the documents are due')
    .option('--note <text>', 'shown on the timeline')
    .option('--result <text>', 'shown once the case has ended')
    .addOption(jsonOption())
    .action(update);
  sub('conform <url>', 'test an implementation of the exchange; this files test cases there')
    .addOption(bodyOption())
    .action(conform);
  addBackupCommands(intake, 'the cases', COPYABLE_INTAKE);
  // Whatever these commands write holds personal data, so it is for its owner alone.
  return intake.hook('preAction', () => void process.umask(0o077));
}
