import { AppText, type AppTextProps } from './app-text';

export function SectionLabel(props: AppTextProps) {
  return <AppText role="heading" variant="overline" tone="textMuted" {...props} />;
}
