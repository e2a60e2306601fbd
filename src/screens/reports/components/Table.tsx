import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import type {TextTable} from '../../../models/report';

/** Beyond this, four columns would break inside words. */
const MAX_FONT_SCALE = 1.4;

const getCellClasses = (index: number): string =>
  index === 0 ? 'flex-[1.25]' : 'flex-1 text-right';

export function Table({columns, rows}: TextTable): ReactElement {
  return (
    <View role="table">
      <View role="row" className="flex-row gap-2 pb-1.5">
        {columns.map((column, index) => (
          <Text
            key={column}
            role="columnheader"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            variant="caption"
            className={getCellClasses(index)}>
            {column}
          </Text>
        ))}
      </View>
      {rows.map((cells, rowIndex) => (
        <View
          key={rowIndex}
          accessible
          role="row"
          className="flex-row items-center gap-2 border-t border-line py-2">
          {cells.map((cell, index) => (
            <Text
              key={columns[index]}
              role="cell"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              variant={index === 0 ? 'smallLabel' : 'small'}
              color="ink"
              className={getCellClasses(index)}>
              {cell}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}
