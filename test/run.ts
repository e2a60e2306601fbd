import {spawnSync} from 'node:child_process';
import {readFileSync, rmSync} from 'node:fs';
import {findChromium} from '../dev/node/chromium';

const UNIT_RESULTS = '.cache/results/unit.json';
const BROWSER_RESULTS = '.cache/results/browser.json';

function run(resultFile: string, program: string, ...args: string[]) {
  rmSync(resultFile, {force: true});
  const env = {...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: resultFile};
  const {status} = spawnSync(`node_modules/.bin/${program}`, args, {
    stdio: 'inherit',
    env,
  });
  return {
    ok: status === 0,
    results: JSON.parse(readFileSync(resultFile, 'utf8')),
  };
}

async function main() {
  findChromium();
  const unit = run(
    UNIT_RESULTS,
    'vitest',
    'run',
    '--reporter=default',
    '--reporter=json',
    `--outputFile=${UNIT_RESULTS}`,
  );
  const browser = run(
    BROWSER_RESULTS,
    'playwright',
    'test',
    '--reporter=list,json',
  );
  const {expected, unexpected} = browser.results.stats;
  console.log(
    `${unit.results.numPassedTests + expected} passed, ${unit.results.numFailedTests + unexpected} failed`,
  );
  process.exitCode = unit.ok && browser.ok ? 0 : 1;
}

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
