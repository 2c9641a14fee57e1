import { AllReadingsList } from '@/components/readings/all-readings-list';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { TabScreen } from '@/components/ui/tab-screen';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { formatCount } from '@/lib/format/format-count';
import { useAllReadings, useUnreadableReadingsCount } from '@/store/selectors';
import { useStore } from '@/store/store-provider';

export default function ReadingsRoute() {
  const store = useStore();
  const readings = useAllReadings();
  const unreadableCount = useUnreadableReadingsCount();
  const orderLabel = useCompactLayout().isNarrow ? 'By confidence' : 'Most confident first';

  return (
    <TabScreen
      title="Readings"
      detail={readings.length > 1 ? orderLabel : undefined}
      accessory={
        unreadableCount > 0 && (
          <Notice
            isError
            message={`The Readings of ${formatCount(unreadableCount, 'text')} could not be opened`}
          >
            <Button
              isCompact
              variant="plain"
              label="Retry"
              onPress={() => store.reloadReadings()}
            />
          </Notice>
        )
      }
    >
      <AllReadingsList readings={readings} />
    </TabScreen>
  );
}
