import { useState } from 'react';
import { View } from 'react-native';
import type { OpenConflict } from '../../hooks/useImport';
import { Dialog } from '../common/Dialog';
import { formatFileSize, formatMoment } from '../common/format';
import { Label } from '../common/Label';
import { WrapRow } from '../common/WrapRow';

interface VersionProps {
  label: string;
  importedAt: string;
  byteSize: number;
}

function Version({ label, importedAt, byteSize }: VersionProps) {
  return (
    <WrapRow
      accessible
      testID={label}
      className="justify-between border-t border-line pt-2"
    >
      <Label variant="field">{label}</Label>
      <Label variant="secondary" tone="inkSecondary">
        {formatMoment(importedAt)} · {formatFileSize(byteSize)}
      </Label>
    </WrapRow>
  );
}

export function ConflictDialog({
  kind,
  fileName,
  byteSize,
  existing,
  choose,
}: OpenConflict) {
  const [now] = useState(() => new Date().toISOString());
  const skip = () => choose('skip');
  const keepBoth = () => choose('both');
  const takeExisting = () => choose('existing');
  const cancel = { label: 'Cancel', variant: 'plain', onPress: skip } as const;
  return kind === 'sameText' ? (
    <Dialog
      title="Already in your library"
      message={`“${fileName}” has the same text as “${existing.title}”.`}
      onDismiss={skip}
      actions={[
        { label: 'Import copy', variant: 'tinted', onPress: keepBoth },
        { label: 'Open existing', onPress: takeExisting },
        cancel,
      ]}
    />
  ) : (
    <Dialog
      title="Same title, different text"
      message={`“${existing.title}” is already in your library. Replacing it removes its old text. Its clips and results stay, marked as from that earlier version.`}
      onDismiss={skip}
      actions={[
        {
          label: 'Replace existing',
          variant: 'dangerTinted',
          onPress: takeExisting,
        },
        { label: 'Keep both', onPress: keepBoth },
        cancel,
      ]}
    >
      <View className="mt-2 gap-2">
        <Version label="Existing" {...existing} />
        <Version label="New" importedAt={now} byteSize={byteSize} />
      </View>
    </Dialog>
  );
}
