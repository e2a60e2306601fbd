import {
  DOSE_DAYS,
  type MedicineTally,
} from '../../../lib/reports/readingReducers';
import {
  createDoseCalendarSection,
  createDosesSection,
  createMedicinesSection,
} from '../../../lib/reports/sections/medication';
import type {DayMap} from '../../../models/days';
import {defineSection, type ReportDefinition} from '../definition';
import type {ReportReader} from '../reader';
import {loadDoseTable} from '../recordTables';

async function readDoses(
  reader: ReportReader,
): Promise<DayMap<MedicineTally[]>> {
  return (await reader.reduceDays(DOSE_DAYS)).days;
}

export const MEDICATION_REPORT: ReportDefinition = {
  kinds: ['medicationDose'],
  sections: [
    defineSection(readDoses, createDosesSection),
    defineSection(readDoses, createMedicinesSection),
    defineSection(readDoses, createDoseCalendarSection),
  ],
  recordTables: [loadDoseTable],
};
