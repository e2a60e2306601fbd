import {useWindowDimensions} from 'react-native';

/** The flex basis of a grid cell: three columns, or fewer as the system's text size grows. */
export function useGridCellClass(): string {
  const {fontScale} = useWindowDimensions();
  if (fontScale > 1.5) {
    return 'basis-full';
  }
  return fontScale > 1.05 ? 'basis-[45%]' : 'basis-[30%]';
}
