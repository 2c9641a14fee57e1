import type { StyleProp, ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { IconCaption } from './icon-caption';

interface ErrorMessageProps {
  message: string | null | undefined;
  style?: StyleProp<ViewStyle>;
}

/** Shows and announces `message`; renders nothing without one. */
export function ErrorMessage({ message, style }: ErrorMessageProps) {
  useAnnouncement(message);
  return message ? (
    <IconCaption role="alert" icon="alert-circle" tone="danger" text={message} style={style} />
  ) : null;
}
