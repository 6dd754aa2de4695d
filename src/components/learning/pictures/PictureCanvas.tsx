import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

type PictureCanvasProps = {
  height: number;
  style?: StyleProp<ViewStyle>;
  children: (width: number) => ReactNode;
};

/** An SVG as wide as its parent allows, drawn once that width is known. */
export function PictureCanvas({ height, style, children }: PictureCanvasProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[{ height, overflow: 'hidden' }, style]}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}
