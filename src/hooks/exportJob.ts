import {useEffect, useRef, useState} from 'react';
import {useCore} from '../contexts/CoreContext';
import {runExportJob, type ExportBuilder} from '../data/export/exportJob';
import type {ExportDelivery, ExportInput, ExportJob} from '../models/export';

export interface ExportControl<Input> {
  /** `undefined` before the first start and after a cancellation. */
  job: ExportJob | undefined;
  /** The delivery of the latest start, for a retry. */
  lastDelivery: ExportDelivery;
  /** Ignored while a job is pending. */
  startJob(input: Input, delivery?: ExportDelivery): void;
  /** Aborts a pending job, or dismisses a failed one. */
  cancelJob(): void;
}

/** Runs one export job at a time; unmounting aborts it. */
export function useExportJob<Input extends ExportInput>(
  build: ExportBuilder<Input>,
): ExportControl<Input> {
  const core = useCore();
  const [job, setJob] = useState<ExportJob>();
  const [lastDelivery, setLastDelivery] = useState<ExportDelivery>('share');
  const activeController = useRef<AbortController>(undefined);
  useEffect(() => () => activeController.current?.abort(), []);

  async function runJob(input: Input, delivery: ExportDelivery): Promise<void> {
    activeController.current = new AbortController();
    const {signal} = activeController.current;
    setLastDelivery(delivery);
    const result = await runExportJob(
      core,
      {build, input, delivery},
      {signal, onUpdate: update => signal.aborted || setJob(update)},
    );
    if (!signal.aborted) {
      activeController.current = undefined;
      setJob(result);
    }
  }

  return {
    job,
    lastDelivery,
    startJob(input, delivery = 'share') {
      if (!activeController.current) {
        void runJob(input, delivery);
      }
    },
    cancelJob() {
      activeController.current?.abort();
      activeController.current = undefined;
      setJob(undefined);
    },
  };
}
