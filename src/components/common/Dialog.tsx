import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Label } from './Label';
import { Overlay } from './Overlay';
import { useScrollProps } from './useScrollProps';
import { WrapRow } from './WrapRow';

interface Props {
  title: string;
  message?: string;
  actions: ButtonProps[];
  onDismiss(): void;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  actions,
  onDismiss,
  children,
}: Props) {
  return (
    <Overlay title={title} onDismiss={onDismiss}>
      <View className="my-auto max-h-[90%] w-[90%] max-w-[400px] self-center rounded-card border border-raised bg-raised dark:border-line">
        <ScrollView {...useScrollProps()} contentContainerClassName="gap-2 p-5">
          <Label role="heading" variant="sheet">
            {title}
          </Label>
          {message && <Label tone="inkSecondary">{message}</Label>}
          {children}
        </ScrollView>
        <WrapRow className="gap-y-2 px-5 pb-5">
          {actions.map(action => (
            <Button key={action.label} grow {...action} />
          ))}
        </WrapRow>
      </View>
    </Overlay>
  );
}

interface ConfirmProps extends Omit<Props, 'actions'> {
  confirmLabel?: string;
  onConfirm(): void;
}

/** Asks before something is lost for good. */
export function ConfirmDialog({
  confirmLabel = 'Delete',
  onConfirm,
  ...dialog
}: ConfirmProps) {
  const confirm = () => {
    dialog.onDismiss();
    onConfirm();
  };
  return (
    <Dialog
      {...dialog}
      actions={[
        { label: 'Cancel', variant: 'tinted', onPress: dialog.onDismiss },
        { label: confirmLabel, variant: 'danger', onPress: confirm },
      ]}
    />
  );
}
