import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useBarLayout } from '@/hooks/use-bar-layout';
import { useCompactLayout } from '@/hooks/use-compact-layout';

import { AppText } from './app-text';
import { Emblem } from './emblem';
import { FadeIn } from './fade-in';
import type { IconName } from './icon';

interface StatusMessageProps {
  icon?: IconName;
  title: string;
  description?: string;
  isError?: boolean;
  /** For a screen without a header or a bottom bar, where it is centered in the window. */
  isFullScreen?: boolean;
}

const LONG_TITLE_LENGTH = 48;

/** An empty or error state that fills its area. `children` is the action that leads on. */
export function StatusMessage({
  icon,
  title,
  description,
  isError = false,
  isFullScreen = false,
  children,
}: PropsWithChildren<StatusMessageProps>) {
  const { clearance } = useBarLayout();
  const insets = useSafeAreaInsets();
  const paddingBottom = isFullScreen ? insets.top + space.margin : clearance;
  const { isNarrow } = useCompactLayout();
  useAnnouncement(isError ? title : null);

  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, { paddingBottom }]}
    >
      <FadeIn style={styles.message}>
        <Emblem icon={isError ? 'alert-triangle' : icon} />
        <AppText
          role="heading"
          variant={isNarrow || title.length > LONG_TITLE_LENGTH ? 'titleDialog' : 'titleMedium'}
          style={[styles.text, styles.title]}
        >
          {title}
        </AppText>
        {description !== undefined && (
          <AppText tone="textMuted" style={[styles.text, styles.description]}>
            {description}
          </AppText>
        )}
        {children}
      </FadeIn>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: space.margin },
  message: { alignItems: 'center', gap: space.sm },
  text: { width: '100%', maxWidth: size.statusText, textAlign: 'center' },
  title: { marginTop: space.lg },
  description: { marginBottom: space.lg },
});
