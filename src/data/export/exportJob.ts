import {textOf} from '../../i18n';
import {
  MIME_TYPES,
  type ExportDelivery,
  type ExportFile,
  type ExportInput,
  type ExportJob,
} from '../../models/export';
import type {Core} from '../core';
import {subscribeToStoreFaults} from '../health/faults';
import {breathe, Cancelled, type TaskOptions} from '../tasks';
import {
  createDirectoryName,
  deleteExpiredExports,
  deleteExport,
  writeExportFile,
} from './exportFiles';

export type ExportBuilder<Input> = (
  core: Core,
  input: Input,
  task: TaskOptions,
) => Promise<ExportFile>;

export interface ExportRequest<Input> {
  build: ExportBuilder<Input>;
  input: Input;
  delivery: ExportDelivery;
}

interface JobOptions {
  signal?: AbortSignal;
  /** Called with the pending job whenever its progress grows by a whole percent. */
  onUpdate?(job: ExportJob): void;
}

/** A failure whose `message` is user-facing text. */
export class ExportError extends Error {}

/** The fraction of the progress assigned to building; rendering reports none. */
const BUILD_PROGRESS_WEIGHT = 0.9;

const t = textOf('documents');

/**
 * Stops `build` at the first rate-limited or locked store read. Both are
 * transient, and a file built without that read would hold partial figures.
 */
async function buildFromCompleteReads(
  build: (signal: AbortSignal) => Promise<ExportFile>,
  signal: AbortSignal | undefined,
): Promise<ExportFile> {
  await breathe(signal);
  const controller = new AbortController();
  let readError: ExportError | undefined;
  signal?.addEventListener('abort', () => controller.abort());
  const unsubscribe = subscribeToStoreFaults(fault => {
    if (fault === 'rateLimited' || fault === 'locked') {
      readError = new ExportError(t(`job.failure.${fault}`));
      controller.abort();
    }
  });
  try {
    const file = await build(controller.signal);
    await breathe(controller.signal);
    return file;
  } catch (error) {
    throw readError ?? error;
  } finally {
    unsubscribe();
  }
}

/**
 * Builds, writes and delivers one file. Resolves to the done or failed job, or
 * to `undefined` if cancelled. Only a file that was shared outlives the call.
 */
export async function runExportJob<Input extends ExportInput>(
  core: Core,
  {build, input, delivery}: ExportRequest<Input>,
  {signal, onUpdate}: JobOptions = {},
): Promise<ExportJob | undefined> {
  const {sharing} = core.services;
  const job = {id: core.newId(), kind: input.kind, trimM: input.trimM ?? 0};
  const directoryName = createDirectoryName(core, job.id);
  let stage: 'build' | 'write' | ExportDelivery = 'build';
  let lastPercent = -1;

  function reportProgress(progress: number): void {
    const percent = Math.floor(progress * 100);
    if (percent > lastPercent) {
      lastPercent = percent;
      onUpdate?.({...job, status: 'pending', progress});
    }
  }

  try {
    reportProgress(0);
    await deleteExpiredExports(core);
    const file = await buildFromCompleteReads(
      buildSignal =>
        build(core, input, {
          signal: buildSignal,
          onProgress: progress =>
            reportProgress(progress * BUILD_PROGRESS_WEIGHT),
        }),
      signal,
    );
    reportProgress(BUILD_PROGRESS_WEIGHT);
    await breathe(signal);

    stage = 'write';
    const path = await writeExportFile(core, file, directoryName);
    await breathe(signal);
    reportProgress(1);

    stage = delivery;
    if (delivery === 'print') {
      await sharing.printPdf(path, file.name);
      await deleteExport(core, directoryName);
    } else {
      const mimeType = MIME_TYPES[file.content.format];
      if ((await sharing.shareFile(path, mimeType)) === 'cancelled') {
        throw new Cancelled();
      }
    }
    return {...job, status: 'done', fileUri: `file://${path}`};
  } catch (error) {
    await deleteExport(core, directoryName);
    if (error instanceof Cancelled) {
      return undefined;
    }
    const message =
      error instanceof ExportError ? error.message : t(`job.failure.${stage}`);
    return {...job, status: 'failed', message};
  } finally {
    // Concurrent reads may still report progress after one of them has failed.
    lastPercent = Infinity;
  }
}
