import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { duration, relativeWidth, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useBarLayout } from '@/hooks/use-bar-layout';

import { AppText } from './app-text';
import { FadeIn } from './fade-in';
import { Icon } from './icon';
import { surfaces } from './surfaces';

type ShowToast = (toast: { message: string; isError?: boolean }) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Shows one short-lived message above the bottom bar of any screen. */
export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Parameters<ShowToast>[0] | null>(null);
  const { clearance } = useBarLayout();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timerId = setTimeout(() => setToast(null), duration.toast);
    return () => clearTimeout(timerId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <FadeIn style={[surfaces.floating, styles.toast, { bottom: clearance - space.margin }]}>
          {toast.isError ? (
            <Icon name="alert-circle" tone="danger" />
          ) : (
            <Icon name="check" tone="accent" />
          )}
          <AppText numberOfLines={3} style={styles.message}>
            {toast.message}
          </AppText>
        </FadeIn>
      )}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: relativeWidth.toast,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
