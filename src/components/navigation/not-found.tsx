import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { StatusMessage } from '../ui/status-message';
import { navigateBack } from './routes';

export function NotFound({ subject }: { subject: 'text' | 'Reading' | 'page' }) {
  return (
    <Screen>
      <StatusMessage
        isFullScreen
        icon="help-circle"
        title={`This ${subject} isn’t here`}
        description="It may have been deleted. The rest of your library is unchanged."
      >
        <Button icon="chevron-left" label="Back" onPress={navigateBack} />
      </StatusMessage>
    </Screen>
  );
}
