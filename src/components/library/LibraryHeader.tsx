import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Label } from '../common/Label';
import { Column } from '../common/Screen';
import { SearchField } from '../common/SearchField';
import { Touchable } from '../common/Touchable';
import { WrapRow } from '../common/WrapRow';

interface Props {
  query: string;
  onChangeQuery(query: string): void;
  onOpenBoard(): void;
  onOpenSettings(): void;
}

export function LibraryHeader({
  query,
  onChangeQuery,
  onOpenBoard,
  onOpenSettings,
}: Props) {
  return (
    <Column
      className="gap-3 px-4 pb-1.5 pt-3"
      style={{ marginTop: useSafeAreaInsets().top }}
    >
      <WrapRow className="justify-between gap-y-2">
        <Label role="heading" variant="display" className="tracking-[-0.6px]">
          Library
        </Label>
        <View className="max-w-full flex-row items-center gap-2">
          <Touchable
            label="Evidence Board"
            onPress={onOpenBoard}
            className="shrink flex-row items-center gap-2 rounded-full bg-accent-tint px-4"
          >
            <Icon name="albums" tone="accent" size={18} />
            <Label variant="control" tone="accent" className="shrink">
              Evidence Board
            </Label>
          </Touchable>
          <IconButton
            label="Settings"
            icon="settings-outline"
            onPress={onOpenSettings}
            className="border border-line bg-card"
          />
        </View>
      </WrapRow>
      <SearchField
        label="Search titles and text"
        value={query}
        onChange={onChangeQuery}
      />
    </Column>
  );
}
