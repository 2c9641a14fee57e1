import { useState } from 'react';

import type { TextSummary } from '@/lib/records';
import { useHasUnreadableReadings } from '@/store/selectors';

import { ActionBar } from '../bar/action-bar';
import { BarButton } from '../bar/bar-button';
import { openNewReading, openTextEditor } from '../navigation/routes';
import { PassageToolButtons, type PassageTool } from '../passage/passage-tool-buttons';
import { MoreMenu } from './more-menu';

interface TextActionBarProps {
  text: TextSummary;
  hasBody: boolean;
  onOpenTool: (tool: PassageTool) => void;
}

export function TextActionBar({ text, hasBody, onOpenTool }: TextActionBarProps) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasUnreadableReadings = useHasUnreadableReadings(text.id);

  return (
    <>
      <ActionBar
        primaryAction={{
          icon: 'plus',
          label: 'New Reading',
          caption: 'Reading',
          disabled: !hasBody || hasUnreadableReadings,
          onPress: () => openNewReading(text.id),
        }}
      >
        <PassageToolButtons disabled={!hasBody} onOpenTool={onOpenTool} />
        <BarButton
          icon="edit-3"
          label="Edit"
          disabled={!hasBody}
          onPress={() => openTextEditor(text.id)}
        />
        <BarButton icon="more-horizontal" label="More" onPress={() => setIsMenuOpen(true)} />
      </ActionBar>
      {isMenuOpen && <MoreMenu text={text} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
