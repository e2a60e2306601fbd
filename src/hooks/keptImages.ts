import {useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import {
  deleteKeptImage,
  keepImage,
  loadKeptImages,
  loadKeptPng,
} from '../data/account/keptImages';
import {renderImage} from '../data/export/exportFiles';
import type {ImageContent} from '../models/export';
import type {KeptImage, KeptImageKind} from '../models/keptImage';
import {SERVER_KEY, useApiAction, useServerQuery} from './api';
import {useExportJob, type ExportControl} from './exportJob';
import type {Action} from './useCoreQuery';

const LIST_KEY = 'keptImages';

export interface KeepRequest {
  kind: KeptImageKind;
  title: string;
  image: ImageContent;
}

export interface ShareRequest {
  kind: 'image';
  title: string;
  png: Uint8Array;
}

export function useKeptImages(): UseQueryResult<KeptImage[]> {
  return useServerQuery([LIST_KEY], loadKeptImages, {isPersisted: true});
}

export function useKeptPng(id: string): UseQueryResult<Uint8Array> {
  return useServerQuery(['keptPng', id], core => loadKeptPng(core, id));
}

export function useKeepImage(): Action<KeepRequest, KeptImage> {
  return useApiAction(async (core, {kind, title, image}: KeepRequest) => {
    const pngBase64 = await renderImage(core, {...image, format: 'png'});
    return keepImage(core, {kind, title, pngBase64});
  });
}

export function useDeleteKeptImage(): Action<string> {
  const client = useQueryClient();
  return useApiAction(async (core, id: string) => {
    await deleteKeptImage(core, id);
    client.setQueriesData<KeptImage[]>(
      {queryKey: [SERVER_KEY, LIST_KEY]},
      images => images?.filter(image => image.id !== id),
    );
  });
}

export function useShareKeptImage(): ExportControl<ShareRequest> {
  return useExportJob(async (_core, {title, png}: ShareRequest) => ({
    name: title,
    content: {format: 'png', data: png},
  }));
}
