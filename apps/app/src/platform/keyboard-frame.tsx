import { type ReactNode, useRef, useState } from 'react';
import { type HostInstance, KeyboardAvoidingView, StyleSheet, View } from 'react-native';

export type KeyboardFrameProps = {
  /** It lies over the whole window, whatever frames are around it in the tree. */
  layer?: boolean;
  children: ReactNode;
};

const styles = StyleSheet.create({ frame: { flex: 1, pointerEvents: 'box-none' } });

/** Fills its parent, less the part that the on-screen keyboard covers. */
export function KeyboardFrame({ children }: KeyboardFrameProps) {
  const frame = useRef<HostInstance>(null);
  // KeyboardAvoidingView knows its place only within its parent.
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      onLayout={() => frame.current?.measureInWindow((_, y) => setTop(y))}
      style={styles.frame}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.frame}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
