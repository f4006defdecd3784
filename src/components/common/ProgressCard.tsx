import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Card } from './Card';
import { Label } from './Label';
import { Spinner } from './Spinner';

interface Props {
  step: string;
  detail: string;
  children?: ReactNode;
}

export function ProgressCard({ step, detail, children }: Props) {
  useAnnouncement(step);
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Spinner label="Working" />
        <View role="status" className="flex-1">
          <Label variant="strong">{step}</Label>
          <Label variant="secondary" tone="inkSecondary">
            {detail}
          </Label>
        </View>
      </View>
      {children}
    </Card>
  );
}
