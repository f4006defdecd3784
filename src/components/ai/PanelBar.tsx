import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { resultNoun } from '../../constants/messages/results';
import { runMarkdown } from '../../evidence/markdown/runMarkdown';
import { claimsInView } from '../../evidence/results/claimsInView';
import { isList } from '../../evidence/results/selectResult';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Result } from '../../hooks/useResult';
import { useTextSharing } from '../../hooks/useTextSharing';
import type { DocumentInfo } from '../../types/document';
import type { ActiveRun } from '../../types/runner';
import { Button } from '../common/Button';
import { Label } from '../common/Label';
import { BottomBar } from '../common/Screen';
import { Spinner } from '../common/Spinner';
import { WrapRow } from '../common/WrapRow';

function stepOf({ stage, request, outcome }: ActiveRun): string {
  const next = claimsInView(outcome.items).cited.length + 1;
  return {
    waiting: 'Waiting for the model…',
    reading: 'Reading the document…',
    writing: `Writing ${isList(request.kind) ? 'item' : 'claim'} ${next}…`,
  }[stage];
}

function Progress({ active, result }: { active: ActiveRun; result: Result }) {
  const step = stepOf(active);
  // While claims are written, they are what is spoken.
  useAnnouncement(active.stage === 'writing' ? undefined : step);
  return (
    <View className="w-full flex-row items-center gap-3">
      <Spinner label="Working" />
      <View role="status" className="flex-1">
        <Label variant="field">{step}</Label>
        <Label variant="caption" tone="inkSecondary">
          {result.successor
            ? `The new ${resultNoun(result.kind)} arrives below`
            : 'You can read on meanwhile'}
        </Label>
      </View>
      {/* A question is stopped from its own field. */}
      {result.kind !== 'answer' && (
        <View className="min-w-24">
          <Button
            label="Stop"
            variant="tinted"
            disabled={!result.canStop}
            onPress={active.stop}
          />
        </View>
      )}
    </View>
  );
}

interface Props {
  source: DocumentInfo;
  result: Result;
  /** The question's field, which starts an answer. */
  children?: ReactNode;
}

function Actions({ source, result }: Props) {
  const { copy, share } = useTextSharing();
  const { kind, shown } = result;
  const start = isList(kind)
    ? ({ label: 'Extract', icon: 'list' } as const)
    : ({
        label: shown ? 'Regenerate' : 'Summarize',
        icon: 'sparkles',
      } as const);
  return (
    <>
      {shown && (
        <>
          <Button
            grow
            label="Copy"
            icon="copy-outline"
            variant="tinted"
            onPress={() => copy(runMarkdown(source, shown))}
          />
          <Button
            grow
            label="Share"
            icon="share-outline"
            variant={kind === 'answer' ? 'tinted' : 'primary'}
            onPress={() => share(runMarkdown(source, shown))}
          />
        </>
      )}
      {kind !== 'answer' && (
        <Button
          label={start.label}
          {...(shown ? { variant: 'plain' } : { icon: start.icon, grow: true })}
          disabled={!result.canStart}
          onPress={result.start}
        />
      )}
    </>
  );
}

export function PanelBar({ source, result, children }: Props) {
  return (
    <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }}>
      <BottomBar>
        <WrapRow className="gap-y-2 px-4 py-2">
          {result.active ? (
            <Progress active={result.active} result={result} />
          ) : (
            <Actions source={source} result={result} />
          )}
          {children && <View className="w-full">{children}</View>}
        </WrapRow>
      </BottomBar>
    </KeyboardStickyView>
  );
}
