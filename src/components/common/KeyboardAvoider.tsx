import { useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewProps } from 'react-native';

/**
 * Fills its parent and shrinks to stay above the keyboard. Android needs this as much as iOS,
 * because an edge-to-edge window is not resized. `style` applies to the shrinking area.
 */
export function KeyboardAvoider({ style, children, pointerEvents, ...viewProps }: ViewProps) {
  const containerRef = useRef<View>(null);
  const [windowOffsetY, setWindowOffsetY] = useState(0);
  const fillStyle = [styles.fill, pointerEvents === 'box-none' && styles.passThrough];

  // KeyboardAvoidingView assumes that it starts at the top of the window.
  function measureWindowOffset() {
    containerRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) =>
      setWindowOffsetY(pageY),
    );
  }

  return (
    <View ref={containerRef} onLayout={measureWindowOffset} style={fillStyle}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffsetY}
        style={fillStyle}
      >
        <View style={[fillStyle, style]} {...viewProps}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { pointerEvents: 'box-none' },
});
