import {memo, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path, Text} from 'react-native-svg';
import {useLook} from '../../contexts/ThemeContext';
import {pathPaint} from '../../lib/charts/svg';
import type {Scene} from '../../models/chart';
import {FONTS} from '../../themes/theme';

/** Draws a scene on screen, as `sceneToSvg` does for a document. Touches pass through it. */
export const Drawing = memo(function SceneDrawing({
  scene,
}: {
  scene: Scene;
}): ReactElement {
  const {colors} = useLook();
  return (
    <View aria-hidden className="pointer-events-none">
      <Svg width={scene.width} height={scene.height}>
        {scene.shapes.map((shape, index) =>
          shape.kind === 'path' ? (
            <Path key={index} d={shape.d} {...pathPaint(shape, colors)} />
          ) : (
            <Text
              key={index}
              x={shape.x}
              y={shape.y}
              fill={colors[shape.color]}
              opacity={shape.opacity}
              fontSize={shape.size}
              fontFamily={FONTS.regular}
              textAnchor={shape.anchor}>
              {shape.text}
            </Text>
          ),
        )}
      </Svg>
    </View>
  );
});

/** Takes the width that it is given, then draws for it. */
export function Measured({
  height,
  children,
}: {
  height: number;
  children(width: number): ReactNode;
}): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    // A screen that is covered reports no width, and keeps the drawing that it had.
    <View
      style={{height}}
      onLayout={({nativeEvent: {layout}}) =>
        setWidth(known => Math.floor(layout.width) || known)
      }>
      {width > 0 && <View className="absolute">{children(width)}</View>}
    </View>
  );
}
