import { LoadingMark } from '@/components/launch/loading-mark';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { StatusMessage } from '@/components/ui/status-message';
import { useStoreStatus } from '@/store/selectors';
import { useStore } from '@/store/store-provider';

export default function LoadingRoute() {
  const store = useStore();
  const hasFailed = useStoreStatus() === 'failed';

  return (
    <Screen hasBackdrop>
      {hasFailed ? (
        <StatusMessage
          isFullScreen
          isError
          title="Your library could not be opened"
          description="Nothing has been changed or deleted."
        >
          <Button icon="refresh-cw" label="Retry" onPress={() => store.open()} />
        </StatusMessage>
      ) : (
        <LoadingMark />
      )}
    </Screen>
  );
}
