import {
  MAX_KEPT_IMAGES,
  type ImageUpload,
  type KeptImage,
} from '../../src/models/keptImage';
import {formatInstant, withLockedAccount} from '../account/accounts';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {enforceQuota} from '../database/quota';
import {createFieldError} from '../errors';
import {computeHash} from '../hashing';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const LISTED_COLUMNS = ['id', 'kind', 'title', 'createdAt'] as const;

export async function listImages(
  database: Database,
  accountId: string,
): Promise<KeptImage[]> {
  const rows = await database
    .selectFrom('keptImages')
    .select(LISTED_COLUMNS)
    .where('accountId', '=', accountId)
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(row => ({...row, createdAt: formatInstant(row.createdAt)}));
}

/** Identical bytes are stored once, so a retry makes no duplicate. */
export async function saveImage(
  {database, now}: ServerContext,
  accountId: string,
  {kind, title, pngBase64}: ImageUpload,
): Promise<KeptImage> {
  const png = Buffer.from(pngBase64, 'base64');
  if (!png.subarray(0, PNG_SIGNATURE.length).equals(PNG_SIGNATURE)) {
    throw createFieldError('pngBase64', 'Expected a PNG image');
  }
  const pngHash = computeHash(png);
  return withLockedAccount(database, accountId, async transaction => {
    const row = await transaction
      .insertInto('keptImages')
      .values({accountId, kind, title, png, pngHash, createdAt: now()})
      .onConflict(conflict =>
        conflict.columns(['accountId', 'pngHash']).doUpdateSet({kind, title}),
      )
      .returning(LISTED_COLUMNS)
      .executeTakeFirstOrThrow();
    await enforceQuota(transaction, 'keptImages', accountId, MAX_KEPT_IMAGES);
    return {...row, createdAt: formatInstant(row.createdAt)};
  });
}
