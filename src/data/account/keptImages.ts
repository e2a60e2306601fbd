import {
  deleteImage,
  fetchImagePng,
  fetchImages,
  postImage,
} from '../../api/exports/exportsApi';
import {ApiError} from '../../lib/account/apiError';
import type {ImageUpload, KeptImage} from '../../models/keptImage';
import type {Core} from '../core';
import {callApi} from './account';

export function keepImage(core: Core, upload: ImageUpload): Promise<KeptImage> {
  return callApi(core, client => postImage(client, upload));
}

export function loadKeptImages(core: Core): Promise<KeptImage[]> {
  return callApi(core, fetchImages);
}

export function loadKeptPng(core: Core, id: string): Promise<Uint8Array> {
  return callApi(core, client => fetchImagePng(client, id));
}

/** Succeeds also if another phone has already deleted the image. */
export async function deleteKeptImage(core: Core, id: string): Promise<void> {
  try {
    await callApi(core, client => deleteImage(client, id));
  } catch (error) {
    if (!(error instanceof ApiError && error.body?.error === 'notFound')) {
      throw error;
    }
  }
}
