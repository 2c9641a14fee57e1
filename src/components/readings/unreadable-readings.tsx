import { useStore } from '@/store/store-provider';

import { Button } from '../ui/button';
import { StatusMessage } from '../ui/status-message';

export function UnreadableReadings() {
  const store = useStore();
  return (
    <StatusMessage
      isError
      title="This text’s Readings could not be opened"
      description="Nothing has been changed. You can add Readings once they open."
    >
      <Button icon="refresh-cw" label="Retry" onPress={() => store.reloadReadings()} />
    </StatusMessage>
  );
}
