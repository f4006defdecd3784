import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { runMarkdown } from '../../evidence/markdown/runMarkdown';
import type { Result } from '../../hooks/useResult';
import { useTextSharing } from '../../hooks/useTextSharing';
import { Button } from '../common/Button';
import { BottomBar } from '../common/Screen';
import { WrapRow } from '../common/WrapRow';

function startButtonOf({ kind, parts }: Result) {
  if (kind !== 'summary') {
    return { label: 'Extract', icon: 'list' } as const;
  }
  return parts.length > 0
    ? ({ label: 'Regenerate', icon: 'refresh' } as const)
    : ({ label: 'Summarize', icon: 'sparkles' } as const);
}

interface Props {
  title: string;
  result: Result;
  /** Takes the place of the button that starts a run. */
  children?: ReactNode;
}

export function PanelBar({ title, result, children }: Props) {
  const { copy, share } = useTextSharing();
  const markdown = () => runMarkdown(title, result.parts);
  return (
    <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }}>
      <BottomBar>
        <WrapRow className="gap-y-2 px-4 py-2">
          {result.parts.length > 0 && (
            <>
              <Button
                grow
                label="Copy"
                icon="copy-outline"
                variant="tinted"
                onPress={() => copy(markdown())}
              />
              <Button
                grow
                label="Share"
                icon="share-outline"
                variant="tinted"
                onPress={() => share(markdown())}
              />
            </>
          )}
          {children ? (
            <View className="w-full">{children}</View>
          ) : (
            <Button
              grow
              {...startButtonOf(result)}
              disabled={!result.canStart}
              onPress={result.start}
            />
          )}
        </WrapRow>
      </BottomBar>
    </KeyboardStickyView>
  );
}
