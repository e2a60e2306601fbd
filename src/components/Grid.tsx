import {Children, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from './Text';

const CELL_BASIS = {2: 'basis-[45%]', 3: 'basis-[30%]'};

interface Props {
  maxColumnCount: keyof typeof CELL_BASIS;
  /** The least width of a cell, in digits of small text. */
  minCellDigits: number;
  children: ReactNode;
}

/** Equal columns, which become fewer on a narrow screen or with large text. */
export function Grid({
  maxColumnCount,
  minCellDigits,
  children,
}: Props): ReactElement {
  const [minWidth, setMinWidth] = useState(0);
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <View
        aria-hidden
        className="pointer-events-none absolute opacity-0"
        onLayout={({nativeEvent}) => setMinWidth(nativeEvent.layout.width)}>
        <Text variant="smallLabel">{'0'.repeat(minCellDigits)}</Text>
      </View>
      {Children.map(children, child => (
        <View
          className={`grow ${CELL_BASIS[maxColumnCount]}`}
          style={{minWidth}}>
          {child}
        </View>
      ))}
    </View>
  );
}
