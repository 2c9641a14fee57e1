import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { space, typography } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useBarLayout } from '@/hooks/use-bar-layout';
import { useCompactLayout } from '@/hooks/use-compact-layout';

import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { ErrorMessage } from '../ui/error-message';
import { FadeIn } from '../ui/fade-in';
import { InsightsIllustration, PassageIllustration, ReadingIllustration } from './illustrations';
import { PageDots } from './page-dots';

const PAGES = [
  {
    title: 'Add a text',
    description: 'Type or paste a poem, a chapter or a draft of your own, and read it closely.',
    Illustration: PassageIllustration,
  },
  {
    title: 'Build a Reading',
    description:
      'Write what you think the passage is doing, say how sure you are, and back it with lines from the text.',
    Illustration: ReadingIllustration,
  },
  {
    title: 'See its patterns',
    description:
      'Insights and Threads count long sentences, repeated words and names. Nothing leaves your phone.',
    Illustration: InsightsIllustration,
  },
];

/** Every page reserves this many lines, so that its title does not move between pages. */
const DESCRIPTION_LINE_COUNT = 3;

interface OnboardingPagesProps {
  error: string | null;
  onStart: () => void;
}

export function OnboardingPages({ error, onStart }: OnboardingPagesProps) {
  const [{ pageIndex, direction }, setPage] = useState({ pageIndex: 0, direction: 0 });
  const { bottomOffset } = useBarLayout();
  const descriptionVariant = useCompactLayout().isShort ? 'body' : 'lead';
  const { title, description, Illustration } = PAGES[pageIndex]!;
  useAnnouncement(title);

  function changePage(step: 1 | -1) {
    setPage((page) =>
      PAGES[page.pageIndex + step] ? { pageIndex: page.pageIndex + step, direction: step } : page,
    );
  }

  function createFling(flingDirection: number, step: 1 | -1) {
    return Gesture.Fling()
      .withTestId(step === 1 ? 'next-page' : 'previous-page')
      .direction(flingDirection)
      .runOnJS(true)
      .onStart(() => changePage(step));
  }

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <GestureDetector
          gesture={Gesture.Race(createFling(Directions.LEFT, 1), createFling(Directions.RIGHT, -1))}
        >
          <View collapsable={false} style={styles.content}>
            <FadeIn key={pageIndex} slideDistance={direction * space.xxl} style={styles.page}>
              <View style={styles.illustration}>
                <Illustration />
              </View>
              <View style={styles.copy}>
                <AppText role="heading" variant="titleLarge">
                  {title}
                </AppText>
                <AppText
                  variant={descriptionVariant}
                  tone="textMuted"
                  style={{
                    minHeight: DESCRIPTION_LINE_COUNT * typography[descriptionVariant].lineHeight,
                  }}
                >
                  {description}
                </AppText>
              </View>
            </FadeIn>
          </View>
        </GestureDetector>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: bottomOffset + space.sm }]}>
        <PageDots pageIndex={pageIndex} pageCount={PAGES.length} />
        <ErrorMessage message={error} />
        {pageIndex === PAGES.length - 1 ? (
          <Button label="Start" onPress={onStart} />
        ) : (
          <Button label="Next" onPress={() => changePage(1)} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  page: { flexGrow: 1, paddingHorizontal: space.xl + space.xs },
  illustration: { flexGrow: 2, justifyContent: 'center', paddingVertical: space.lg },
  copy: { flexGrow: 1, gap: space.md },
  footer: { gap: space.xl, paddingTop: space.md, paddingHorizontal: space.xl + space.xs },
});
