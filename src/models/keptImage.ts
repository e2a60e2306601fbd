import {z} from 'zod';
import {storableTextSchema} from './sync';

const MAX_IMAGE_BYTES = 3_000_000;
export const MAX_IMAGE_BASE64_LENGTH = (MAX_IMAGE_BYTES / 3) * 4;
export const MAX_KEPT_IMAGES = 100;

/** Every other kind of export holds samples or workout photos, so it stays on the phone. */
const kindSchema = z.enum(['chart', 'goal']);
export type KeptImageKind = z.infer<typeof kindSchema>;

export const imageUploadSchema = z.object({
  kind: kindSchema,
  title: storableTextSchema.trim().min(1).max(200),
  pngBase64: z.string().max(MAX_IMAGE_BASE64_LENGTH),
});
export type ImageUpload = z.infer<typeof imageUploadSchema>;

export const keptImageSchema = z.object({
  id: z.uuid(),
  kind: kindSchema,
  title: z.string(),
  createdAt: z.iso.datetime(),
});
export type KeptImage = z.infer<typeof keptImageSchema>;

/** Newest first. */
export const keptImageListSchema = z.object({
  exports: z.array(keptImageSchema),
});
