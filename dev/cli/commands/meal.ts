import {readFileSync, statSync} from 'node:fs';
import {readLabels} from '../../../server/meals/analyzePhotos';
import {createOcrPool} from '../../../server/meals/labels/ocrPool';
import {mealInputSchema} from '../../../server/meals/request';
import {analyzeText} from '../../../server/meals/text/analyzeText';
import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_MB,
  type MealAnalysis,
} from '../../../src/models/meal';
import {MINUTE_MS} from '../../../src/models/time';
import type {Command} from '../command';

const OCR_TIMEOUT_MS = 2 * MINUTE_MS;

function readPhotoFile(path: string): Buffer {
  const stats = statSync(path, {throwIfNoEntry: false});
  if (!stats?.isFile()) {
    throw new Error(`${path} is not a file.`);
  }
  if (stats.size > MAX_PHOTO_BYTES) {
    throw new Error(`${path} exceeds ${MAX_PHOTO_MB} MB.`);
  }
  return readFileSync(path);
}

async function analyzeUploads(uploads: Buffer[]): Promise<MealAnalysis> {
  const pool = createOcrPool();
  return readLabels(uploads, pool, AbortSignal.timeout(OCR_TIMEOUT_MS)).finally(
    pool.close,
  );
}

export const command: Command = {
  usage: 'meal --text "LINE" | --photo FILE...',
  options: {text: {type: 'string'}, photo: {type: 'string', multiple: true}},
  async run({flags, words}) {
    if (!flags.photo && (flags.text === undefined || words.length > 0)) {
      throw new Error('Give --text "LINE", in quotes, or --photo FILE...');
    }
    const paths = [flags.photo ?? [], words].flat().map(String);
    const input = mealInputSchema.safeParse({
      text: flags.text,
      photos: paths.length > 0 ? paths.map(readPhotoFile) : undefined,
    });
    if (!input.success) {
      throw new Error(`${input.error.issues[0].message}.`);
    }
    const {text = '', photos} = input.data;
    const {items, unmatched, unreadPhotos} = photos
      ? await analyzeUploads(photos)
      : analyzeText(text);
    const problem = [
      ...unmatched.map(
        phrase => `"${phrase}" was not recognised as an amount of food.`,
      ),
      ...unreadPhotos.map(
        index =>
          `No nutrition label could be read in ${paths[index]}: describe the food with --text.`,
      ),
    ].join(' ');
    if (items.length === 0) {
      throw new Error(problem || 'The text names no food.');
    }
    if (problem) {
      console.error(problem);
    }
    return {items};
  },
};
