import { StatusMessage } from '../ui/status-message';

export function UnreadableReadings() {
  return (
    <StatusMessage
      isError
      title="This text's Readings could not be opened"
      description="Nothing has been changed. Reopen Pilcrow to try again. You can add Readings once they open."
    />
  );
}
