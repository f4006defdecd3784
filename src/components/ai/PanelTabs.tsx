import { Platform } from 'react-native';
import type { PanelTab } from '../../types/navigation';
import { Label } from '../common/Label';
import { Column } from '../common/Screen';
import { Touchable } from '../common/Touchable';

const TABS: [PanelTab, string][] = [
  ['summary', 'Summary'],
  ['ask', 'Ask'],
  ['extract', 'Extract'],
];

// iOS has no trait for a tab, and VoiceOver would read one as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface Props {
  chosen: PanelTab;
  onChoose(tab: PanelTab): void;
}

export function PanelTabs({ chosen, onChoose }: Props) {
  return (
    <Column role="tablist" className="flex-row flex-wrap px-4">
      {TABS.map(([tab, label]) => (
        <Touchable
          key={tab}
          role={TAB_ROLE}
          label={label}
          aria-selected={tab === chosen}
          onPress={() => onChoose(tab)}
          className={`min-w-[33%] grow items-center justify-center border-b-2 ${tab === chosen ? 'border-accent' : 'border-card'}`}
        >
          <Label
            variant="strong"
            tone={tab === chosen ? 'accent' : 'inkSecondary'}
          >
            {label}
          </Label>
        </Touchable>
      ))}
    </Column>
  );
}
