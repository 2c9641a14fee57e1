import { StatusMessage } from '../ui/status-message';

export function UnreadableReadings() {
  return (
    <StatusMessage
      isError
      title="This text's Readings could not be opened"
      description="They have not been changed. Reopen Pilcrow to try again; until then this text takes no new Reading."
    />
  );
}
