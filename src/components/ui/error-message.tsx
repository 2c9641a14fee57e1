import type { StyleProp, ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { IconCaption } from './icon-caption';

interface ErrorMessageProps {
  message: string | null | undefined;
  /** A second line, on what became of the reader's action. */
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows and announces `message`; renders nothing without one. */
export function ErrorMessage({ message, detail, style }: ErrorMessageProps) {
  useAnnouncement(message && detail ? `${message}. ${detail}` : message);
  return message ? (
    <IconCaption
      role="alert"
      icon="alert-circle"
      tone="danger"
      text={message}
      detail={detail}
      style={style}
    />
  ) : null;
}
