import {z} from 'zod';
import type {PersonDetails} from './document';

export const WORKOUT_FORMATS = [
  'pdf',
  'doctor',
  'memory',
  'gpx',
  'csv',
] as const;
export type WorkoutFormat = (typeof WORKOUT_FORMATS)[number];

export const MEMORY_SIZES = {
  story: {width: 1080, height: 1920},
  square: {width: 1080, height: 1080},
  landscape: {width: 1920, height: 1080},
  postcard: {width: 1800, height: 1200},
} as const;
export type MemoryLayout = keyof typeof MEMORY_SIZES;
export const MEMORY_LAYOUTS = Object.keys(MEMORY_SIZES) as MemoryLayout[];
export const MAX_MEMORY_PHOTOS = 5;

export const DEFAULT_TRIM_M = 200;
export const MAX_TRIM_M = 1000;
export const trimSchema = z.number().min(0).max(MAX_TRIM_M);

export interface WorkoutExportOptions {
  format: WorkoutFormat;
  trimM: number;
  /** Ignored by GPX, which always holds the route, and by the doctor summary, which never does. */
  includesMap: boolean;
  layout: MemoryLayout;
  /** The photos chosen for a memory image. The first five are used if it is undefined. */
  photoUris?: string[];
  person: PersonDetails;
}

/** The secret shift of the privacy zones around one location. It never leaves the phone. */
export const privacyOffsetSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  bearingRad: z.number(),
  distanceM: z.number(),
});
export type PrivacyOffset = z.infer<typeof privacyOffsetSchema>;
