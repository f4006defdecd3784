import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { messageOf } from '../../constants/messages/general';
import { Button } from './Button';
import { Label } from './Label';
import { Notice } from './Notice';
import { ScrollColumn } from './Screen';
import { Spinner } from './Spinner';

interface Props<Data> {
  query: UseQueryResult<Data>;
  /** As in "Opening the library". */
  subject: string;
  children(data: Data): ReactNode;
}

/** The loading and error states of stored data, and its content once it is there. */
export function Loaded<Data>({ query, subject, children }: Props<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return (
      <ScrollColumn>
        <Notice
          tint="danger"
          icon="alert-circle"
          title={`Could not open ${subject}`}
          details={[messageOf(query.error)]}
        >
          <Button label="Try again" onPress={query.refetch} />
        </Notice>
      </ScrollColumn>
    );
  }
  return (
    <View className="flex-1 items-center justify-center gap-3 p-4">
      <Spinner label="Loading" />
      <Label variant="secondary" tone="inkSecondary">
        Opening {subject}…
      </Label>
    </View>
  );
}
