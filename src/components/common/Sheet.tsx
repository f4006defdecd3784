import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '../../constants/shadows';
import { IconButton } from './IconButton';
import { Label } from './Label';
import { Overlay } from './Overlay';
import { Column, HomeBarSpace, ScrollColumn } from './Screen';
import { useScrollProps } from './useScrollProps';

interface Props {
  title: string;
  onDismiss(): void;
  /** A tall sheet scrolls under the keyboard. A short one rises above it. */
  tall?: boolean;
  /** Leaves the screen behind it undimmed. */
  clear?: boolean;
  /** For a tall sheet that holds a list, which scrolls by itself. */
  ownScroll?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  title,
  onDismiss,
  tall = false,
  clear = false,
  ownScroll = false,
  footer,
  children,
}: Props) {
  const { bottom } = useSafeAreaInsets();
  const scrollProps = useScrollProps();
  return (
    <Overlay
      title={title}
      onDismiss={onDismiss}
      avoidKeyboard={!tall}
      clear={clear}
    >
      <Column
        className={`shrink rounded-t-card bg-raised ${tall ? 'mt-6 grow basis-0' : 'mt-auto'} ${clear ? 'border-t border-line' : ''}`}
        style={clear ? shadows.floating : undefined}
      >
        <View className="mt-2 h-1 w-10 self-center rounded-full bg-line" />
        <View className="flex-row items-center pl-4 pr-1">
          <Label
            role="heading"
            variant="sheet"
            numberOfLines={3}
            className="flex-1"
          >
            {title}
          </Label>
          <IconButton label="Close" icon="close" onPress={onDismiss} />
        </View>
        {ownScroll ? (
          <View className="flex-1">{children}</View>
        ) : tall ? (
          <ScrollColumn>{children}</ScrollColumn>
        ) : (
          <ScrollView
            {...scrollProps}
            contentContainerClassName="gap-3 px-4 pb-4"
          >
            {children}
          </ScrollView>
        )}
        <KeyboardStickyView enabled={tall} offset={{ opened: bottom }}>
          <View className="bg-raised">
            {footer && (
              <View className="gap-2 border-t border-line px-4 py-3">
                {footer}
              </View>
            )}
            <HomeBarSpace />
          </View>
        </KeyboardStickyView>
      </Column>
    </Overlay>
  );
}
