import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';

interface ChartCanvasProps {
  height: number;
  renderShapes: (width: number) => ReactNode;
}

/** An SVG surface as wide as its parent. */
export function ChartCanvas({height, renderShapes}: ChartCanvasProps) {
  const [width, setWidth] = useState(0);
  return (
    <View aria-hidden style={{height}} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width="100%" height={height}>
          {renderShapes(width)}
        </Svg>
      )}
    </View>
  );
}
