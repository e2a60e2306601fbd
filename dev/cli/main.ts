import {existsSync, readdirSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {basename, join} from 'node:path';
import {parseArgs} from 'node:util';
import type {Command} from './command';
import {openApp} from './openApp';

const FOLDER = join(__dirname, 'commands');
const NAMES = (existsSync(FOLDER) ? readdirSync(FOLDER) : [])
  .filter(file => /^\w+\.ts$/.test(file))
  .map(file => basename(file, '.ts'));

const SHARED_OPTIONS = {
  store: {type: 'string'},
  now: {type: 'string'},
  out: {type: 'string'},
} as const;
const SHARED_USAGE = `Every command takes:
  --store PERSONA|FILE  a persona, an Apple Health export (zip or xml) or a GPX file
  --now TIME            a local date and time, such as 2027-01-07T18:00
  --out FILE            where to write, in place of standard output`;

function load(name: string): Command {
  return (createRequire(__filename)(join(FOLDER, name)) as {command: Command})
    .command;
}

function usage(names: string[]): string {
  const lines = names.map(name => `  ${load(name).usage}\n`).join('');
  return `Usage: npm run -s cli -- COMMAND\n${lines}\n${SHARED_USAGE}`;
}

async function main([name = '', ...args]: string[]): Promise<void> {
  if ([name, ...args].includes('--help')) {
    console.log(usage(NAMES.includes(name) ? [name] : NAMES));
    return;
  }
  if (!NAMES.includes(name)) {
    throw new Error(
      `Start with a command (${NAMES.join(', ')}), or with --help.`,
    );
  }
  const command = load(name);
  const {values, positionals} = parseArgs({
    args,
    options: {...command.options, ...SHARED_OPTIONS},
    allowPositionals: true,
  });
  const result = await command.run({
    flags: values,
    words: positionals,
    openApp: () => openApp(values),
  });
  const output =
    typeof result === 'string' || result instanceof Uint8Array
      ? result
      : `${JSON.stringify(result, undefined, 2)}\n`;
  if (values.out) {
    writeFileSync(values.out, output);
  } else {
    process.stdout.write(output);
  }
}

function fail(error: unknown): void {
  const message = error instanceof Error ? error.message : String(error);
  console.error(message.replace(/\s*\n\s*/g, ' '));
  process.exitCode = 1;
}

// npm runs scripts from the project's root, but paths are typed from where the user stands.
process.chdir(
  process.env.npm_lifecycle_event === 'cli'
    ? (process.env.INIT_CWD ?? '.')
    : '.',
);
process.stdout.on(
  'error',
  (error: NodeJS.ErrnoException) => error.code === 'EPIPE' || fail(error),
);
main(process.argv.slice(2)).catch(fail);
