import { formatUnbrokenCount } from '@/lib/format/format-count';
import type { TextSummary } from '@/lib/records';
import { useHasUnreadableReadings, useReadings } from '@/store/selectors';
import { useStore } from '@/store/store-provider';

import { DeletePrompt } from '../overlay/delete-prompt';

interface DeleteTextPromptProps {
  text: TextSummary;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteTextPrompt({ text, onDeleted, onCancel }: DeleteTextPromptProps) {
  const store = useStore();
  const readingCount = useReadings(text.id).length;
  const isUnreadable = useHasUnreadableReadings(text.id);
  const countedReadings =
    readingCount > 0 ? ` and its ${formatUnbrokenCount(readingCount, 'Reading')}` : '';
  const readings = isUnreadable ? ' and its Readings' : countedReadings;

  return (
    <DeletePrompt
      message={`“${text.title}”${readings} will be deleted for good.`}
      onDelete={() => store.deleteText(text.id).then(onDeleted)}
      onCancel={onCancel}
    />
  );
}
