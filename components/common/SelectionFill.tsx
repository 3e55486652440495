import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FadeInView } from './FadeInView';
import { GradientFill } from './GradientFill';

const SELECTION_DURATION_MS = 150;

/** The gradient behind a selected option. Render it as the first child. */
export function SelectionFill({ borderRadius }: { borderRadius: number }): ReactNode {
  return (
    <FadeInView durationMs={SELECTION_DURATION_MS} style={StyleSheet.absoluteFill}>
      <GradientFill gradient="action" borderRadius={borderRadius} />
    </FadeInView>
  );
}
