import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Fills its parent, behind the parent's later children. */
export function Gradient(props: Omit<LinearGradientProps, 'style' | 'children'>): ReactElement {
  return <LinearGradient style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]} {...props} />;
}
