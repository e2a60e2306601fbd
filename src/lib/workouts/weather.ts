import {textOf} from '../../i18n';

/** The `HKWeatherCondition` raw values behind each name. */
const WEATHER_CODES = {
  clear: [1, 2],
  partlyCloudy: [3],
  cloudy: [4, 5],
  fog: [6],
  haze: [7, 10, 11],
  windy: [8, 9],
  snow: [12],
  hail: [13, 17],
  sleet: [14, 18, 19, 20],
  drizzle: [15, 21],
  rain: [16, 22, 23],
  storm: [24, 25, 26, 27],
};
const WEATHER_IDS = Object.keys(
  WEATHER_CODES,
) as (keyof typeof WEATHER_CODES)[];

const t = textOf('workouts');

export function getWeatherName(weatherCode = 0): string | undefined {
  const weatherId = WEATHER_IDS.find(id =>
    WEATHER_CODES[id].includes(weatherCode),
  );
  return weatherId && t(`weather.${weatherId}`);
}
