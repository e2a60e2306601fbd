import {spawnSync} from 'node:child_process';
import {readFileSync, rmSync} from 'node:fs';
import {createTemporaryDatabase} from '../dev/backend/postgres';
import {findChromium} from '../dev/node/chromium';
import {runCommand} from '../server/command';

const UNIT_RESULTS = '.cache/results/unit.json';
const BROWSER_RESULTS = '.cache/results/browser.json';

function runSuite(resultFile: string, program: string, ...args: string[]) {
  rmSync(resultFile, {force: true});
  const env = {...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: resultFile};
  const {status} = spawnSync(`node_modules/.bin/${program}`, args, {
    stdio: 'inherit',
    env,
  });
  return {
    hasPassed: status === 0,
    results: JSON.parse(readFileSync(resultFile, 'utf8')),
  };
}

/** Throws one line that says what to do if Chromium or PostgreSQL is missing. */
async function checkPrerequisites() {
  findChromium();
  const database = await createTemporaryDatabase();
  await database.drop();
}

async function runTests() {
  await checkPrerequisites();
  const unit = runSuite(
    UNIT_RESULTS,
    'vitest',
    'run',
    '--reporter=default',
    '--reporter=json',
    `--outputFile=${UNIT_RESULTS}`,
  );
  const browser = runSuite(
    BROWSER_RESULTS,
    'playwright',
    'test',
    '--reporter=list,json',
  );
  const {expected, flaky, unexpected} = browser.results.stats;
  console.log(
    `${unit.results.numPassedTests + expected + flaky} passed, ${unit.results.numFailedTests + unexpected} failed`,
  );
  process.exitCode = unit.hasPassed && browser.hasPassed ? 0 : 1;
}

runCommand(runTests);
