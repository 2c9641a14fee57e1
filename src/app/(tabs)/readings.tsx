import { AllReadingsList } from '@/components/readings/all-readings-list';
import { Notice } from '@/components/ui/notice';
import { TabScreen } from '@/components/ui/tab-screen';
import { formatCount } from '@/lib/format/format-count';
import { useAllReadings, useUnreadableReadingsCount } from '@/store/selectors';

export default function ReadingsRoute() {
  const readings = useAllReadings();
  const unreadableCount = useUnreadableReadingsCount();

  return (
    <TabScreen
      title="Readings"
      detail={readings.length > 1 ? 'Most confident first' : undefined}
      accessory={
        unreadableCount > 0 && (
          <Notice
            isError
            message={`The Readings of ${formatCount(unreadableCount, 'text')} could not be opened`}
          />
        )
      }
    >
      <AllReadingsList readings={readings} />
    </TabScreen>
  );
}
