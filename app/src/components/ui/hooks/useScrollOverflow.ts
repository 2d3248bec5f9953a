import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Tells whether the content is taller than the `ScrollView` that receives `measurementProps`. */
export function useScrollOverflow() {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const measurementProps: ScrollViewProps = {
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
  };
  // Heights are rounded to physical pixels, so equal ones can differ by a fraction of a point.
  return { hasOverflow: contentHeight - viewportHeight > 1, measurementProps };
}
