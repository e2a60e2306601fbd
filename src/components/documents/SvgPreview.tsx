import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {parse, SvgAst, type XmlAST} from 'react-native-svg';
import {unescapeXml} from '../../lib/documents/unescapeXml';
import type {Size} from '../../models/chart';

interface Props {
  /** An `ImageContent`, or a PDF page with its size from `PAGE_SIZES`. */
  image: Size & {svg: string};
  label: string;
  maxHeight?: number;
}

const FULL_SIZE = {width: '100%', height: '100%'};

/** react-native-svg's parser leaves entities in text as they are. */
function unescapeTextNodes(node: XmlAST): XmlAST {
  const children = node.children.map(child =>
    typeof child === 'string' ? unescapeXml(child) : unescapeTextNodes(child),
  );
  return {...node, children};
}

/** Shows an image or a PDF page as it will be exported, scaled to fit. */
export function SvgPreview({
  image: {svg, width, height},
  label,
  maxHeight = 420,
}: Props): ReactElement {
  const ast = useMemo(() => parse(svg, unescapeTextNodes), [svg]);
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
        <SvgAst ast={ast} override={FULL_SIZE} />
      </View>
    </View>
  );
}
