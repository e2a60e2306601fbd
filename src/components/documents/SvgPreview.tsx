import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import type {Size} from '../../models/chart';

interface Props {
  /** An `ImageContent`, or a PDF page with its size from `PAGE_SIZES`. */
  image: Size & {svg: string};
  label: string;
  maxHeight?: number;
}

/** Shows an image or a PDF page as it will be exported, scaled to fit. */
export function SvgPreview({
  image: {svg, width, height},
  label,
  maxHeight = 420,
}: Props): ReactElement {
  const aspectRatio = width / height;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="w-full self-center"
      style={{maxWidth: maxHeight * aspectRatio}}>
      <View
        className="overflow-hidden rounded-lg border border-line"
        style={{aspectRatio}}>
        <SvgXml xml={svg} width="100%" height="100%" />
      </View>
    </View>
  );
}
