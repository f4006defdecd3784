import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Label } from './Label';
import { Screen, ScrollColumn } from './Screen';

function FailedScreen({ error, resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation();
  return (
    <Screen>
      <View style={{ height: useSafeAreaInsets().top }} />
      <ScrollColumn>
        <EmptyState
          icon="alert-circle"
          title="This screen stopped working"
          message="Everything that you have saved is still on this device."
        >
          {navigation.canGoBack() && (
            <Button label="Go back" onPress={navigation.goBack} />
          )}
          <Button
            label="Try again"
            variant="tinted"
            onPress={resetErrorBoundary}
          />
        </EmptyState>
        <Label
          selectable
          variant="caption"
          tone="inkSecondary"
          className="text-center"
        >
          {String(error)}
        </Label>
      </ScrollColumn>
    </Screen>
  );
}

/** Shows the cause and sends it nowhere, as it could quote a document. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={FailedScreen}>{children}</ErrorBoundary>
  );
}
