import { View } from 'react-native';
import { useActiveRun } from '../../hooks/useGeneration';
import type { PanelTab } from '../../types/navigation';
import { Icon, type IconName } from '../common/Icon';
import { Label } from '../common/Label';
import { Meter } from '../common/Meter';
import { BottomBar } from '../common/Screen';
import { Touchable } from '../common/Touchable';

interface ToolProps {
  label: string;
  icon: IconName;
  /** Of work under way, which shows in place of the icon. */
  fraction?: number;
  onPress(): void;
}

function Tool({ label, icon, fraction, onPress }: ToolProps) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className="grow items-center justify-end gap-1 px-1 py-2"
    >
      <View className="min-h-6 justify-center">
        {fraction === undefined ? (
          <Icon name={icon} tone="accent" size={24} />
        ) : (
          <Label variant="control" tone="accent">
            {Math.ceil(fraction * 100)}%
          </Label>
        )}
      </View>
      <Label variant="detail" className="min-w-16 text-center">
        {label}
      </Label>
    </Touchable>
  );
}

interface Props {
  documentId: string;
  onOpenPanel(tab: PanelTab): void;
  onClip(): void;
}

export function ReaderToolbar({ documentId, onOpenPanel, onClip }: Props) {
  const summary = useActiveRun({ documentId, kind: 'summary' });
  return (
    <BottomBar>
      {summary && (
        <View className="absolute inset-x-0 -top-px">
          <Meter thin label="Summary progress" fraction={summary.fraction} />
        </View>
      )}
      <View className="flex-row flex-wrap">
        <Tool
          label="Summarize"
          icon="sparkles-outline"
          fraction={summary?.fraction}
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
