import type { ReactNode } from 'react';

import { useAnalysis } from '@/hooks/use-analysis';
import type { Analysis } from '@/lib/analysis/types';

import { TextLoader, type LoadedText } from '../navigation/text-loader';
import { Spinner } from '../ui/spinner';

export interface AnalyzedText extends LoadedText {
  analysis: Analysis;
}

type RenderAnalysis = (analyzedText: AnalyzedText) => ReactNode;

/** Renders `children` with the text's analysis, after a spinner if the text is long. */
export function AnalysisLoader({
  text,
  passage,
  children,
}: LoadedText & { children: RenderAnalysis }) {
  const analysis = useAnalysis(passage, text.wordCount);
  return analysis ? (
    children({ text, passage, analysis })
  ) : (
    <Spinner label="Counting" detail="A long text takes a moment." />
  );
}

/** Loads a text and its analysis for a whole screen. */
export function AnalyzedTextLoader({
  textId,
  children,
}: {
  textId: string;
  children: RenderAnalysis;
}) {
  return (
    <TextLoader textId={textId}>
      {(loadedText) => <AnalysisLoader {...loadedText}>{children}</AnalysisLoader>}
    </TextLoader>
  );
}
