import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { InputAccessoryView, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { color, maxFontScale, size, space } from '@/constants/theme';

import { BarFrame } from '../bar/bar-frame';
import { Chip } from '../ui/chip';
import { FontScaleLimit } from '../ui/font-scale-limit';
import { surfaces } from '../ui/surfaces';

interface ToolbarState {
  /** Shown at the toolbar's start, with the keyboard up or down. */
  status: ReactNode;
  focusedFieldId: string | null;
  setFocusedFieldId: (update: (fieldId: string | null) => string | null) => void;
}

const ToolbarContext = createContext<ToolbarState | null>(null);

export function KeyboardToolbarProvider({
  status,
  children,
}: PropsWithChildren<{ status: ReactNode }>) {
  const [focusedFieldId, setFocusedFieldId] = useState<string | null>(null);
  return (
    <ToolbarContext value={{ status, focusedFieldId, setFocusedFieldId }}>
      {children}
    </ToolbarContext>
  );
}

export function useKeyboardToolbar(): ToolbarState {
  const toolbar = use(ToolbarContext);
  if (!toolbar) {
    throw new Error('useKeyboardToolbar requires a KeyboardToolbarProvider ancestor');
  }
  return toolbar;
}

/** The toolbar on iOS, where an accessory view binds to exactly one field. */
export function FieldAccessory({ nativeId, isFocused }: { nativeId: string; isFocused: boolean }) {
  if (Platform.OS !== 'ios') {
    return null;
  }
  return (
    <InputAccessoryView nativeID={nativeId} backgroundColor={color.surface}>
      <View style={[surfaces.divided, styles.toolbar]}>{isFocused && <ToolbarContent />}</View>
    </InputAccessoryView>
  );
}

/** The toolbar at the editor's bottom edge. On iOS the accessory view replaces it while typing. */
export function EditorFooter() {
  const bottomInset = useSafeAreaInsets().bottom;
  const { status, focusedFieldId } = useKeyboardToolbar();
  if (!status && focusedFieldId === null) {
    return <BarFrame />;
  }
  if (Platform.OS === 'ios' && focusedFieldId !== null) {
    return <View style={{ height: bottomInset }} />;
  }
  return (
    <View style={[surfaces.divided, styles.footer, { paddingBottom: bottomInset }]}>
      <View style={styles.toolbar}>
        <ToolbarContent />
      </View>
    </View>
  );
}

/** Ends a scrolling form without a status, so that its end does not move when the footer appears. */
export function FooterSpacer() {
  const { focusedFieldId } = useKeyboardToolbar();
  const { bottom } = useSafeAreaInsets();
  return focusedFieldId === null ? (
    <View style={{ height: size.hairline + size.control + bottom }} />
  ) : null;
}

function ToolbarContent() {
  const { status, focusedFieldId } = useKeyboardToolbar();
  return (
    <FontScaleLimit value={maxFontScale.compact}>
      <View style={styles.status}>{status}</View>
      {focusedFieldId !== null && (
        <Chip icon="chevron-down" label="Hide keyboard" onPress={() => Keyboard.dismiss()} />
      )}
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: color.surface },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingLeft: space.margin,
    paddingRight: space.md,
  },
  status: { flex: 1 },
});
