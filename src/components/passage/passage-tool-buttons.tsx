import { BarButton } from '../bar/bar-button';

export type PassageTool = 'find' | 'typeSize';

interface PassageToolButtonsProps {
  disabled?: boolean;
  onOpenTool: (tool: PassageTool) => void;
}

/** Find and Size, for the bottom bar. */
export function PassageToolButtons({ disabled, onOpenTool }: PassageToolButtonsProps) {
  return (
    <>
      <BarButton
        icon="search"
        label="Find"
        disabled={disabled}
        onPress={() => onOpenTool('find')}
      />
      <BarButton
        icon="type"
        label="Type size"
        caption="Size"
        disabled={disabled}
        onPress={() => onOpenTool('typeSize')}
      />
    </>
  );
}
