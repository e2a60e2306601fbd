import {findHelpTopic, type HelpTopic} from '../../lib/help/helpRules';
import {getEntryTime} from '../../lib/log/entries';
import type {Entry} from '../../models/sample';
import type {Core} from '../core';
import {loadHelpContext} from '../help/helpContext';

async function loadHelpTopic(
  core: Core,
  entry: Entry,
): Promise<HelpTopic | undefined> {
  // Pregnancy has the lowest thresholds, so an entry below them needs no life stage.
  if (!findHelpTopic(entry.readings, {isPregnant: true})) {
    return undefined;
  }
  const context = await loadHelpContext(
    core,
    core.calendar.dateOf(getEntryTime(entry)),
  );
  return findHelpTopic(entry.readings, context);
}

/** Saves `entry` in place of `original`, and returns the get-help topic that it triggers. */
export async function saveEntry(
  core: Core,
  entry: Entry,
  original?: Entry,
): Promise<HelpTopic | undefined> {
  await core.health.save(entry, original);
  return loadHelpTopic(core, entry);
}
