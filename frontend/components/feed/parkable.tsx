import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/**
 * While `parked`, an empty box of the same height stands in for the children. A list that waits behind another
 * keeps its exact scroll position that way, and holds no pictures and plays no video.
 */
export function Parkable({ parked, children }: { parked: boolean; children: ReactNode }): ReactElement {
  const [height, setHeight] = useState(0);
  return (
    <View style={parked && { height }} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {!parked && children}
    </View>
  );
}
