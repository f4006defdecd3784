import { View } from 'react-native';
import { withCommas } from '../../constants/messages/numbers';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Find } from '../../hooks/useFind';
import { Button } from '../common/Button';
import { BackButton, TopBar } from '../common/Header';
import { Label } from '../common/Label';
import { SearchField } from '../common/SearchField';
import { WrapRow } from '../common/WrapRow';
import { Stepper } from './Stepper';

function statusOf({ query, count, index, state }: Find): string {
  if (count > 0) {
    return `${withCommas(index + 1)} of ${withCommas(count)}${state === 'complete' ? '' : '+'}`;
  }
  if (state === 'failed') {
    return 'The search failed';
  }
  if (state === 'searching') {
    return 'Searching…';
  }
  return query?.trim() ? 'No matches' : '';
}

interface Props {
  find: Find;
  /** Where in the document the screen is. */
  place: string;
}

/** Takes the header's place, where the keyboard cannot cover it. */
export function FindBar({ find, place }: Props) {
  const status = statusOf(find);
  const stepBy = (steps: number) =>
    find.count > 0 ? () => find.step(steps) : undefined;

  useAnnouncement(find.state === 'searching' ? undefined : status);

  return (
    <TopBar>
      <View className="flex-row items-center gap-1 px-1 pt-2">
        <BackButton />
        <View className="flex-1">
          <SearchField
            label="Find in document"
            value={find.query ?? ''}
            onChange={find.type}
            autoFocus={find.query === ''}
          />
        </View>
        <Button label="Done" variant="plain" onPress={find.close} />
      </View>
      <WrapRow className="justify-between pl-4 pr-1">
        <Label variant="caption" tone="inkSecondary">
          {place}
        </Label>
        <Stepper
          noun="match"
          status={status}
          onPrevious={stepBy(-1)}
          onNext={stepBy(1)}
        />
      </WrapRow>
    </TopBar>
  );
}
