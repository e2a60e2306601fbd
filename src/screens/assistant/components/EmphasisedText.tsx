import type {ReactElement} from 'react';
import {Text} from '../../../components/Text';

/** A clock time, or a number with a unit. Its one group makes `split` keep each match at an odd index. */
const FIGURE =
  /(\d+ h \d+ min|\d+:\d\d(?: [AP]M| \/(?:km|mi))?|\d[\d.,/]*(?:%| (?:steps?|floors?|drinks?|h|min|ms|kcal|kJ|km\/h|km|mph|mi|m|cm|kg|lb|g|mg\/dL|mg|mL\/kg\/min|mL|L|fl oz|°[CF]|mmol\/L|mmHg|bpm|dB)\b))/;

/** Body text whose figures stand out and never break across lines. */
export function EmphasisedText({text}: {text: string}): ReactElement {
  return (
    <Text selectable>
      {text.split(FIGURE).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="label">
            {part.replaceAll(' ', '\u00a0')}
          </Text>
        ),
      )}
    </Text>
  );
}
