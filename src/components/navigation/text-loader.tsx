import type { ReactNode } from 'react';

import { usePassage } from '@/hooks/use-passage';
import type { Passage } from '@/lib/passage/build-passage';
import type { TextSummary } from '@/lib/records';
import { useText } from '@/store/selectors';

import { ActionBar } from '../bar/action-bar';
import { Screen } from '../ui/screen';
import { BodyFallback } from './body-fallback';
import { NotFound } from './not-found';

export interface LoadedText {
  text: TextSummary;
  passage: Passage;
}

interface TextLoaderProps {
  textId: string;
  children: (loadedText: LoadedText) => ReactNode;
}

/** Renders a screen once its text and body are in memory, or the screen that says why not. */
export function TextLoader({ textId, children }: TextLoaderProps) {
  const text = useText(textId);
  const passageState = usePassage(textId);

  if (!text) {
    return <NotFound subject="text" />;
  }
  if (passageState.status !== 'ready') {
    return (
      <Screen>
        <BodyFallback textId={textId} status={passageState.status} />
        <ActionBar />
      </Screen>
    );
  }
  return children({ text, passage: passageState.passage });
}
