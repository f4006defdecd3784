import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { CappedText, Label } from './Label';

interface Props {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  /** Tabs or a progress line along the lower edge. */
  children?: ReactNode;
}

export function Header({ title, subtitle, action, children }: Props) {
  const navigation = useNavigation();
  return (
    <View
      className="border-b border-line bg-card"
      style={{ paddingTop: useSafeAreaInsets().top }}
    >
      <CappedText>
        <View className="flex-row items-center gap-1 p-1">
          <IconButton
            label="Back"
            icon="chevron-back"
            size={24}
            onPress={navigation.goBack}
          />
          <View className="flex-1">
            <Label
              role="heading"
              variant={subtitle ? 'strong' : 'lead'}
              numberOfLines={2}
              className="text-center"
            >
              {title}
            </Label>
            {subtitle && (
              <Label
                variant="caption"
                tone="inkSecondary"
                className="text-center"
              >
                {subtitle}
              </Label>
            )}
          </View>
          <View className="min-w-touch">{action}</View>
        </View>
        {children}
      </CappedText>
    </View>
  );
}
