import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { CappedText, Label } from './Label';

/** Stays above a screen's scrolling content. */
export function TopBar({ children }: { children: ReactNode }) {
  return (
    <View
      className="border-b border-line bg-card"
      style={{ paddingTop: useSafeAreaInsets().top }}
    >
      <CappedText>{children}</CappedText>
    </View>
  );
}

export function BackButton() {
  const { goBack } = useNavigation();
  return (
    <IconButton label="Back" icon="chevron-back" size={24} onPress={goBack} />
  );
}

interface Props {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  /** Tabs or a progress line along the lower edge. */
  children?: ReactNode;
}

export function Header({ title, subtitle, action, children }: Props) {
  return (
    <TopBar>
      <View className="flex-row items-center p-1">
        <BackButton />
        <View className="flex-1">
          <Label
            role="heading"
            variant={subtitle ? 'strong' : 'lead'}
            numberOfLines={subtitle ? 1 : 2}
            className={
              subtitle
                ? 'self-center web:line-clamp-1 web:whitespace-normal web:break-all'
                : 'text-center'
            }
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
    </TopBar>
  );
}
