import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MESSAGE } from '@/constants/messages';
import { maxFontScale, space } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useTemporaryMark } from '@/hooks/use-temporary-mark';
import { useWriteAction } from '@/hooks/use-write-action';
import { getAllEvidence, getFoundSpans } from '@/lib/evidence/citations';
import { estimateEvidenceOffset } from '@/lib/evidence/estimate-offset';
import { createEvidence, hasEvidenceSpan } from '@/lib/evidence/evidence-line';
import { collapseWhitespace } from '@/lib/text/excerpt';
import type { Span } from '@/lib/text/span';
import { useEvidenceRequest, type EvidenceRequest } from '@/store/evidence-request';
import { useReadings } from '@/store/selectors';
import { useStore } from '@/store/store-provider';

import { BarFrame } from '../bar/bar-frame';
import { EditorHeader } from '../form/editor-header';
import { navigateBack } from '../navigation/routes';
import type { LoadedText } from '../navigation/text-loader';
import { PassageView } from '../passage/passage-view';
import { AppText } from '../ui/app-text';
import { FontScaleLimit } from '../ui/font-scale-limit';
import { IconButton } from '../ui/icon-button';
import { Screen } from '../ui/screen';
import { SectionLabel } from '../ui/section-label';
import { surfaces } from '../ui/surfaces';

export function EvidencePicker({
  text,
  passage,
  request,
}: LoadedText & { request: EvidenceRequest }) {
  const store = useStore();
  const readings = useReadings(text.id);
  const { pickerOffsets, setRequest } = useEvidenceRequest();
  const { runWrite, hasFailed } = useWriteAction();
  const [selection, setSelection] = useState<Span | null>(null);
  const [isFindOpen, setIsFindOpen] = useState(false);
  const [refusedSpan, setRefusedSpan] = useState<Span | null>(null);
  const hasPickedRef = useRef(false);
  const { evidence, replacedLine, target = null, onPick } = request;
  const markedSpan = useTemporaryMark(target);

  const evidenceSpans = useMemo(() => {
    const lines = [...getAllEvidence(readings), ...evidence];
    return getFoundSpans([...new Map(lines.map((line) => [line.id, line])).values()]);
  }, [readings, evidence]);
  const replacedOffset = replacedLine && estimateEvidenceOffset(passage.body, replacedLine);

  useEffect(() => () => setRequest(null), [setRequest]);
  useAndroidBack(isFindOpen, () => setIsFindOpen(false));

  async function pickSpan(span: Span) {
    // The screen still takes taps while it slides away.
    if (hasPickedRef.current) {
      return;
    }
    if (hasEvidenceSpan(evidence, span)) {
      setRefusedSpan(span);
      return;
    }
    await onPick(createEvidence(randomUUID(), passage.body, span));
    hasPickedRef.current = true;
    navigateBack();
  }

  const saveError = hasFailed ? MESSAGE.saveFailed : null;
  return (
    <Screen>
      <EditorHeader title="Choose evidence">
        <IconButton
          icon="search"
          label="Find"
          tone="textPrimary"
          onPress={() => setIsFindOpen(true)}
          style={styles.find}
        />
      </EditorHeader>
      <FontScaleLimit value={maxFontScale.title}>
        {replacedLine && (
          <View style={[surfaces.card, styles.replacedLine]}>
            <SectionLabel>Replacing</SectionLabel>
            <AppText variant="quoteSmall" tone="textPassage" numberOfLines={2}>
              {collapseWhitespace(replacedLine.quote)}
            </AppText>
          </View>
        )}
        <AppText variant="caption" tone="textMuted" style={styles.hint}>
          Tap the first word, then the last
        </AppText>
      </FontScaleLimit>
      <PassageView
        passage={passage}
        getInitialOffset={() => pickerOffsets.get(passage) ?? store.getScrollPosition(text.id)}
        initialSpan={
          replacedOffset === undefined ? target : { start: replacedOffset, end: replacedOffset }
        }
        markedSpan={markedSpan}
        evidenceSpans={evidenceSpans}
        selection={selection}
        confirmLabel={replacedLine ? 'Replace line' : 'Add evidence'}
        confirmError={refusedSpan === selection ? MESSAGE.duplicateEvidence : saveError}
        idleBar={<BarFrame />}
        isFindOpen={isFindOpen}
        onFindClose={() => setIsFindOpen(false)}
        onOffsetChange={(offset) => pickerOffsets.set(passage, offset)}
        onSelectionChange={setSelection}
        onConfirm={(span) => runWrite(() => pickSpan(span))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  find: { alignItems: 'flex-end' },
  replacedLine: {
    gap: space.xxs,
    marginHorizontal: space.margin,
    marginBottom: space.md,
    paddingVertical: space.md,
  },
  hint: { paddingHorizontal: space.margin, textAlign: 'center' },
});
