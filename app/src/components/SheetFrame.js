import { useEffect } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, Radius, Spacing } from '../constants/theme';
import useBackButton from '../hooks/useBackButton';
import useColors from '../hooks/useColors';

const ANIMATION = { duration: 180 };
const ENTRY_DISTANCE = 120;
const DISMISS_DISTANCE = 90;

/** The backdrop and panel of a bottom sheet. Dragging `header` down requests `onDismiss`. */
export default function SheetFrame({ label, role = 'dialog', header, onDismiss, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const visibility = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  useBackButton(onDismiss);

  useEffect(() => {
    visibility.set(withTiming(1, ANIMATION));
  }, [visibility]);

  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: 8,
    onUpdate: (event) => dragOffset.set(Math.max(event.translationY, 0)),
    onDeactivate: (event) => {
      dragOffset.set(withTiming(0, ANIMATION));
      if (!event.canceled && event.translationY > DISMISS_DISTANCE) onDismiss();
    },
  });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - visibility.get()) * ENTRY_DISTANCE + dragOffset.get() }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.overlay}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        role={role}
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        style={[
          styles.panel,
          {
            backgroundColor: colors.surface,
            marginTop: insets.top + Spacing.xl,
            paddingBottom: insets.bottom,
          },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.borderStrong }]} />
            {header}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', overflow: 'hidden' },
  panel: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
  },
  header: { gap: Spacing.xs, paddingHorizontal: Spacing.lg, paddingTop: Spacing.sm },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: Radius.pill },
});
