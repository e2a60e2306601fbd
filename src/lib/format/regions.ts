import type {Choices, Preferences, Units} from '../../models/preferences';
import type {Weekday} from '../../models/time';

function among(regions: string): (region: string) => boolean {
  const set = new Set(regions.split(' '));
  return region => set.has(region);
}

// Hermes has no Intl.Locale to ask. The week starts follow Unicode's CLDR.
const startsOnSunday = among(
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
);
const startsOnSaturday = among('AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY');
const usesUsUnits = among('US LR');
const usesMmol = among(
  'AU BG BY CA CH CN CZ DK EE FI GB HK HR HU IE IS KZ LT LV MT MY NL NO NZ RS RU SE SG SI SK UA VN ZA',
);

export const writesMonthFirst = among('US CA PH');
export const usesLetterPaper = among('US CA MX PH CL CO CR GT PA PR VE');

function unitsIn(region: string): Units {
  const glucose = usesMmol(region) ? 'mmolL' : 'mgdL';
  return usesUsUnits(region)
    ? {
        mass: 'lb',
        distance: 'mi',
        energy: 'kcal',
        temperature: 'fahrenheit',
        volume: 'flOz',
        glucose,
      }
    : {
        mass: 'kg',
        distance: 'km',
        energy: 'kcal',
        temperature: 'celsius',
        volume: 'mL',
        glucose,
      };
}

function weekStartIn(region: string): Weekday {
  if (startsOnSaturday(region)) {
    return 6;
  }
  return startsOnSunday(region) ? 0 : 1;
}

export function preferencesIn(
  region: string,
  choices: Choices = {},
): Preferences {
  return {
    accent: choices.accent ?? 'lagoon',
    scheme: choices.scheme ?? 'system',
    weekStart: choices.weekStart ?? weekStartIn(region),
    units: {...unitsIn(region), ...choices.units},
  };
}
