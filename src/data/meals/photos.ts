import {stripMetadata} from '../../lib/images/stripMetadata';
import {
  MAX_MEAL_PHOTOS,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_MEGAPIXELS,
} from '../../models/meal';
import type {ImageSource} from '../../services/imagePicker';
import type {Core} from '../core';
import {breathe} from '../tasks';
import {loadDraft, updateDraft} from './draft';

export type PhotoRefusal =
  'tooMany' | 'tooLarge' | 'unsupported' | 'denied' | 'unavailable';

async function addPhoto(
  core: Core,
  picked: Uint8Array,
): Promise<PhotoRefusal | undefined> {
  const {photos} = await loadDraft(core);
  if (photos.length >= MAX_MEAL_PHOTOS) {
    return 'tooMany';
  }
  if (picked.length > MAX_PHOTO_BYTES) {
    return 'tooLarge';
  }
  const image = stripMetadata(picked);
  if (!image?.pixelCount) {
    return 'unsupported';
  }
  if (image.pixelCount > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
    return 'tooLarge';
  }
  const uri = await core.services.imageFiles.saveImage(
    `meal-${core.newId()}.${image.extension}`,
    image.bytes,
  );
  await updateDraft(core, () => ({
    photos: [...photos, uri],
    requestKey: core.newId(),
  }));
  return undefined;
}

/** Adds each acceptable photo to the draft, without its metadata, and returns why any other was refused. */
export async function pickPhotos(
  core: Core,
  source: ImageSource,
): Promise<PhotoRefusal | undefined> {
  const freeCount = MAX_MEAL_PHOTOS - (await loadDraft(core)).photos.length;
  if (freeCount === 0) {
    return 'tooMany';
  }
  const result = await core.services.imagePicker.pickImages(source, freeCount);
  if (result.status !== 'picked') {
    return result.status;
  }
  let refusal: PhotoRefusal | undefined;
  for (const picked of result.images) {
    await breathe();
    refusal = (await addPhoto(core, picked)) ?? refusal;
  }
  return refusal;
}

export async function removePhoto(core: Core, uri: string): Promise<void> {
  const isKept = (other: string): boolean => other !== uri;
  await updateDraft(core, ({photos, unreadPhotos}) => ({
    photos: photos.filter(isKept),
    unreadPhotos: unreadPhotos.filter(isKept),
    requestKey: core.newId(),
  }));
  await core.services.imageFiles.deleteImage(uri);
}
