import {isDatabaseUnavailable} from './database/connection';

/** Runs a command's entry function. A failure prints one line and exits with status 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: NodeJS.ErrnoException) => {
    const cause = error.message || error.code;
    process.stderr.write(
      isDatabaseUnavailable(error)
        ? `PostgreSQL is unavailable at DATABASE_URL: ${cause}\n`
        : `${cause}\n`,
    );
    process.exit(1);
  });
}
