import type { ReactNode } from 'react';
import { View } from 'react-native';
import { messageOf } from '../../constants/messages/general';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { TINTS, type Tint } from './tints';

interface Props {
  tint: Tint;
  icon: IconName;
  title: string;
  details?: string[];
  /** What the user can do about it. */
  children?: ReactNode;
}

export function Notice({ tint, icon, title, details = [], children }: Props) {
  useAnnouncement([title, ...details].join(' '));
  return (
    <View className={`gap-3 rounded-card p-4 ${TINTS[tint]}`}>
      <View
        role={tint === 'danger' ? 'alert' : 'status'}
        className="flex-row gap-3"
      >
        <Icon name={icon} tone={tint} />
        <View className="flex-1 gap-1">
          <Label variant="control">{title}</Label>
          {details.map((detail, index) => (
            <Label key={index} variant="secondary">
              {detail}
            </Label>
          ))}
        </View>
      </View>
      {children}
    </View>
  );
}

interface ErrorProps {
  error: Error | null;
  onRetry?(): void;
}

export function ErrorNotice({ error, onRetry }: ErrorProps) {
  return (
    error && (
      <Notice tint="danger" icon="alert-circle" title={messageOf(error)}>
        {onRetry && <Button label="Try again" onPress={onRetry} />}
      </Notice>
    )
  );
}
