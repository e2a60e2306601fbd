import {z} from 'zod';
import {
  keptImageListSchema,
  keptImageSchema,
  type ImageUpload,
  type KeptImage,
} from '../../models/keptImage';
import type {ApiClient} from '../client';

export function postImage(
  client: ApiClient,
  body: ImageUpload,
): Promise<KeptImage> {
  return client.sendRequest(
    {method: 'POST', path: '/exports', body},
    keptImageSchema,
  );
}

export async function fetchImages(client: ApiClient): Promise<KeptImage[]> {
  const list = await client.sendRequest(
    {method: 'GET', path: '/exports'},
    keptImageListSchema,
  );
  return list.exports;
}

export function fetchImagePng(
  client: ApiClient,
  id: string,
): Promise<Uint8Array> {
  return client.sendRequest(
    {method: 'GET', path: `/exports/${id}`, responseType: 'bytes'},
    z.instanceof(Uint8Array),
  );
}

export async function deleteImage(
  client: ApiClient,
  id: string,
): Promise<void> {
  await client.sendRequest(
    {method: 'DELETE', path: `/exports/${id}`},
    z.unknown(),
  );
}
