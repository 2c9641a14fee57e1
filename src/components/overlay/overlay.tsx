import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { color, corners, size, space } from '@/constants/theme';
import { useBarLayout } from '@/hooks/use-bar-layout';

import { AppText } from '../ui/app-text';
import { GradientFill } from '../ui/gradient-fill';
import { IconButton } from '../ui/icon-button';
import { surfaces } from '../ui/surfaces';

interface OverlayProps {
  title: string;
  /** A dialog is centered; a sheet sits at the bottom. */
  kind: 'dialog' | 'sheet';
  /** Leaves the screen behind undimmed, for a control whose effect shows there. */
  hasScrim?: boolean;
  /** Replaces a sheet's Close button. */
  action?: ReactNode;
  onClose: () => void;
}

/**
 * A modal panel, open while mounted. iOS cannot present a modal while another is closing, so a
 * flow of several steps changes the content of one Overlay.
 */
export function Overlay({
  title,
  kind,
  hasScrim = true,
  action,
  onClose,
  children,
}: PropsWithChildren<OverlayProps>) {
  const insets = useSafeAreaInsets();
  const { bottomOffset, sideMargin } = useBarLayout();
  const isMotionReduced = useReducedMotion();
  const isSheet = kind === 'sheet';
  const margins = {
    paddingTop: insets.top + space.lg,
    paddingBottom: bottomOffset,
    paddingHorizontal: sideMargin,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        {/* Hides the bottom bar's corners, which are less round than a sheet's. */}
        {isSheet && (
          <View style={[styles.barCover, { height: bottomOffset + corners.dialog.borderRadius }]} />
        )}
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, hasScrim && styles.scrim]}
        />
        <View style={[styles.area, margins, !isSheet && styles.centeredArea]}>
          {!hasScrim && (
            <View style={styles.fade}>
              <GradientFill name="bottomEdge" />
            </View>
          )}
          <View
            onAccessibilityEscape={onClose}
            style={[surfaces.floating, styles.panel, !isSheet && styles.dialog]}
          >
            <GradientFill name="raised" />
            <ScrollView
              alwaysBounceVertical={false}
              showsVerticalScrollIndicator={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <View style={styles.header}>
                <AppText
                  role="heading"
                  variant="titleDialog"
                  numberOfLines={3}
                  style={styles.title}
                >
                  {title}
                </AppText>
                {isSheet && (
                  <View style={styles.action}>
                    {action ?? (
                      <IconButton icon="x" label="Close" onPress={onClose} style={styles.close} />
                    )}
                  </View>
                )}
              </View>
              {children}
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  barCover: { ...StyleSheet.absoluteFill, top: 'auto', backgroundColor: color.background },
  fade: { height: 3 * space.xxl, marginBottom: -2 * space.xxl, pointerEvents: 'none' },
  close: { marginRight: -space.xs },
  scrim: { backgroundColor: color.scrim },
  area: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centeredArea: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: space.lg },
  panel: { ...corners.dialog, flexShrink: 1 },
  dialog: { width: '100%', maxWidth: size.dialogMaxWidth },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  action: { margin: -space.sm, marginLeft: 0 },
  content: { gap: space.md, padding: space.margin },
});
