import {expect, test} from 'vitest';
import {loadTimeline} from '../../src/data/today/timeline';
import {datesIn, daysEnding} from '../../src/lib/calendar/ranges';
import {sum} from '../../src/lib/stats';
import {
  describeItem,
  formatBandSummary,
} from '../../src/lib/today/describeTimeline';
import {createBandScene} from '../../src/lib/today/timelineScene';
import {realFiles, realPhone} from './data';

// The importer rejects the export format of 2015.
const EXPORTS = realFiles('apple-health', /^(?!2015).*\.(xml|zip)$/);

async function loadRecentTimelines(path) {
  const {core} = await realPhone(path);
  const dates = datesIn(daysEnding(core.today(), 60));
  const timelines = await Promise.all(
    dates.map(date => loadTimeline(core, date)),
  );
  return {timelines, format: core.format};
}

test.each(EXPORTS)(
  '%s: the step bars add up to the daily total',
  async path => {
    const {timelines} = await loadRecentTimelines(path);
    for (const {date, bands} of timelines) {
      const {items, summary} = bands.find(({id}) => id === 'activity');
      expect(sum(items.map(({value}) => value)), date).toBeCloseTo(
        summary?.value ?? 0,
        0,
      );
    }
  },
);

test.each(EXPORTS)('%s: every band can be drawn and described', async path => {
  const {timelines, format} = await loadRecentTimelines(path);
  const output = timelines.flatMap(timeline =>
    timeline.bands.map(band => [
      createBandScene(timeline, band, {width: 230, height: 44}),
      formatBandSummary(band, format),
      band.items.map(item => describeItem(item, format)),
    ]),
  );
  expect(JSON.stringify(output)).not.toMatch(/NaN|Infinity|undefined/);
});
