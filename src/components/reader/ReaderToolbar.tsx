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
  const isBusy = fraction !== undefined;
  return (
    <View className="max-w-full grow">
      <Touchable
        label={label}
        onPress={onPress}
        className="items-center gap-1 px-1 py-2"
      >
        <View className={isBusy ? 'opacity-0' : 'opacity-100'}>
          <Icon name={icon} tone="accent" size={24} />
        </View>
        <Label variant="detail" className="min-w-16 text-center">
          {label}
        </Label>
      </Touchable>
      {/* Outside the button, whose name must not change as the work goes on. */}
      {isBusy && (
        <View
          aria-hidden
          className="pointer-events-none absolute inset-x-0 top-0 min-h-10 items-center justify-center"
        >
          <Label variant="control" tone="accent">
            {Math.ceil(fraction * 100)}%
          </Label>
        </View>
      )}
    </View>
  );
}

interface Props {
  documentId: string;
  onOpenPanel(tab: PanelTab): void;
  onClip(): void;
}

function SummaryMeter({ documentId }: Pick<Props, 'documentId'>) {
  const summary = useActiveRun({ documentId, kind: 'summary' });
  return (
    summary && (
      <View className="absolute inset-x-0 -top-px">
        <Meter thin label="Summary progress" fraction={summary.fraction} />
      </View>
    )
  );
}

function SummarizeTool({ documentId, onOpenPanel }: Omit<Props, 'onClip'>) {
  return (
    <Tool
      label="Summarize"
      icon="sparkles-outline"
      fraction={useActiveRun({ documentId, kind: 'summary' })?.fraction}
      onPress={() => onOpenPanel('summary')}
    />
  );
}

/** Only the parts that show a summary's progress follow it, as the rest would slow each claim. */
export function ReaderToolbar({ documentId, onOpenPanel, onClip }: Props) {
  return (
    <BottomBar>
      <SummaryMeter documentId={documentId} />
      <View className="flex-row flex-wrap">
        <SummarizeTool documentId={documentId} onOpenPanel={onOpenPanel} />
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
