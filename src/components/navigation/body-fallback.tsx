import { useStore } from '@/store/store-provider';

import { Button } from '../ui/button';
import { Spinner } from '../ui/spinner';
import { StatusMessage } from '../ui/status-message';

interface BodyFallbackProps {
  textId: string;
  status: 'loading' | 'unreadable';
}

/** Renders the loading or error state of a body that is not in memory. */
export function BodyFallback({ textId, status }: BodyFallbackProps) {
  const store = useStore();
  if (status === 'loading') {
    return <Spinner label="Opening the passage" />;
  }
  return (
    <StatusMessage
      isError
      title="This passage could not be opened"
      description="Nothing has been changed. You can still read its Readings."
    >
      <Button icon="refresh-cw" label="Retry" onPress={() => store.loadBody(textId)} />
    </StatusMessage>
  );
}
