import {fetchMealCapabilities, postAnalysis} from '../../api/meals/mealsApi';
import type {MealAnalysis, MealCapabilities} from '../../models/meal';
import {callApi, saveProfile} from '../account/account';
import type {Core} from '../core';
import {loadDraft, updateDraft} from './draft';

export function loadMealCapabilities(core: Core): Promise<MealCapabilities> {
  return callApi(core, fetchMealCapabilities);
}

/** Adds the foods in `text` to the draft. `text` stays in the draft unless a food was found. */
export async function analyzeMealText(
  core: Core,
  text: string,
): Promise<MealAnalysis> {
  await updateDraft(core, () => ({text}));
  const dialect = ['US', 'CA'].includes(core.format.locale.region)
    ? 'american'
    : 'british';
  const analysis = await callApi(core, client =>
    postAnalysis(client, {text, dialect}),
  );
  if (analysis.items.length > 0) {
    await updateDraft(core, ({items, unmatched}) => ({
      text: '',
      items: [...items, ...analysis.items],
      unmatched: [...unmatched, ...analysis.unmatched],
    }));
  }
  return analysis;
}

/** Adds the foods in the draft's photos to the draft. The photos stay unless a food was found. */
export async function analyzeMealPhotos(core: Core): Promise<MealAnalysis> {
  const {imageFiles} = core.services;
  const {photos, requestKey} = await loadDraft(core);
  const form = new FormData();
  form.append('requestKey', requestKey);
  for (const uri of photos) {
    await imageFiles.appendImage(form, 'photos', uri);
  }
  const {profile, ...analysis} = await callApi(core, client =>
    postAnalysis(client, form),
  );
  if (profile) {
    await saveProfile(core, profile);
  }
  if (analysis.items.length > 0) {
    const unread = analysis.unreadPhotos.map(index => photos[index]);
    await updateDraft(core, draft => ({
      photos: draft.photos.filter(uri => !photos.includes(uri)),
      items: [...draft.items, ...analysis.items],
      unmatched: [...draft.unmatched, ...analysis.unmatched],
      unreadPhotos: [...draft.unreadPhotos, ...unread],
    }));
    await Promise.all(
      photos.filter(uri => !unread.includes(uri)).map(imageFiles.deleteImage),
    );
  }
  return analysis;
}
