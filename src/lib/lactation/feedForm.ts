import {textOf} from '../../i18n';
import {
  FEED_DURATION_MIN,
  FEED_VOLUME_ML,
  type Feed,
  type FeedSide,
} from '../../models/feed';
import type {Instant} from '../../models/time';
import type {FormResult} from '../cycle/formResult';
import type {Formatter} from '../format/formatter';
import {amountAsTyped, parseAmount} from '../input/parseAmount';
import {getError} from '../log/forms/form';

const t = textOf('cycle');

export interface FeedForm extends Pick<Feed, 'id' | 'kind' | 'start'> {
  side: FeedSide;
  durationText: string;
  volumeText: string;
}

export function createFeedForm(
  {id, kind, start, side = 'both', durationMin, volumeMl}: Feed,
  format: Formatter,
): FeedForm {
  return {
    id,
    kind,
    start,
    side,
    durationText:
      durationMin === undefined
        ? ''
        : amountAsTyped('minutes', durationMin, format),
    volumeText:
      volumeMl === undefined ? '' : amountAsTyped('volume', volumeMl, format),
  };
}

/** A bottle and a pumping session need an amount. A duration is always optional. */
export function validateFeed(
  {id, kind, start, side, durationText, volumeText}: FeedForm,
  now: Instant,
  format: Formatter,
): FormResult<Feed, 'start' | 'duration' | 'volume'> {
  const duration =
    kind === 'bottle' || durationText.trim() === ''
      ? undefined
      : parseAmount(durationText, 'minutes', FEED_DURATION_MIN, format);
  const volume =
    kind === 'breast'
      ? undefined
      : parseAmount(volumeText, 'volume', FEED_VOLUME_ML, format);
  if (duration?.ok === false || volume?.ok === false || start > now) {
    return {
      errors: {
        start: start > now ? t('lactation.form.future') : undefined,
        duration: duration && getError(duration),
        volume: volume && getError(volume),
      },
    };
  }
  return {
    value: {
      id,
      kind,
      start,
      side: kind === 'bottle' ? undefined : side,
      durationMin: duration?.value,
      volumeMl: volume?.value,
    },
  };
}
