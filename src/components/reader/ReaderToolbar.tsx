import { View } from 'react-native';
import type { PanelTab } from '../../types/navigation';
import { Icon, type IconName } from '../common/Icon';
import { Label } from '../common/Label';
import { BottomBar } from '../common/Screen';
import { Touchable } from '../common/Touchable';

interface ToolProps {
  label: string;
  icon: IconName;
  onPress(): void;
}

function Tool({ label, icon, onPress }: ToolProps) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className="grow items-center gap-1 px-1 py-2"
    >
      <Icon name={icon} tone="accent" size={24} />
      <Label variant="detail" className="min-w-16 text-center">
        {label}
      </Label>
    </Touchable>
  );
}

interface Props {
  onOpenPanel(tab: PanelTab): void;
  onClip(): void;
}

export function ReaderToolbar({ onOpenPanel, onClip }: Props) {
  return (
    <BottomBar>
      <View className="flex-row flex-wrap">
        <Tool
          label="Summarize"
          icon="sparkles-outline"
          onPress={() => onOpenPanel('summary')}
        />
        <Tool
          label="Ask"
          icon="chatbubble-ellipses-outline"
          onPress={() => onOpenPanel('ask')}
        />
        <Tool
          label="Extract"
          icon="list-outline"
          onPress={() => onOpenPanel('extract')}
        />
        <Tool label="Clip evidence" icon="bookmark-outline" onPress={onClip} />
      </View>
    </BottomBar>
  );
}
