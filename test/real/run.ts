import {existsSync} from 'node:fs';
import {resolve} from 'node:path';

async function main([folder, ...filters]: string[]) {
  if (!folder || !existsSync(folder)) {
    console.error(
      'Name the folder of real data: npm run test:real -- FOLDER [FILE]',
    );
    process.exitCode = 1;
    return;
  }
  const {startVitest} = await import('vitest/node');
  const vitest = await startVitest('test', filters, {
    config: 'test/real/vitest.config.mjs',
    watch: false,
    env: {REAL_DATA: resolve(folder)},
  });
  const files = vitest.state.getTestModules();
  const count = state =>
    files.flatMap(file => [...file.children.allTests(state)]).length;
  const failed =
    count('failed') +
    files.flatMap(file => file.errors()).length +
    vitest.state.getUnhandledErrors().length;
  process.stdout.write(`${count('passed')} passed, ${failed} failed\n`);
  process.exitCode ||= Number(failed > 0);
}

main(process.argv.slice(2));
