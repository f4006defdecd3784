import { FlashList } from '@shopify/flash-list';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { withCommas } from '../../constants/messages/numbers';
import { firstWhere } from '../../document/offsets';
import { pageAt } from '../../document/pages';
import { useHeadings } from '../../hooks/useOutline';
import type { SourceDocument } from '../../types/document';
import type { Heading } from '../../types/reading';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { Label } from '../common/Label';
import { ErrorNotice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { Spinner } from '../common/Spinner';
import { Touchable } from '../common/Touchable';
import { useScrollProps } from '../common/useScrollProps';

const INDENTS = ['pl-4', 'pl-8', 'pl-12', 'pl-16'];

interface Props {
  source: SourceDocument;
  /** The place being read. */
  offset: number;
  onGo(offset: number): void;
  onClose(): void;
}

/** A PDF goes by its pages, and any other text by per cent. */
function scaleOf({ pageStarts, text }: SourceDocument) {
  return pageStarts.length > 0
    ? {
        label: 'Go to page',
        least: 1,
        most: pageStarts.length,
        offsetOf: (page: number) => pageStarts[page - 1],
      }
    : {
        label: 'Go to percent',
        least: 0,
        most: 100,
        offsetOf: (percent: number) =>
          Math.round(((text.length - 1) * percent) / 100),
      };
}

function GoToForm({ source, onGo }: Pick<Props, 'source' | 'onGo'>) {
  const { label, least, most, offsetOf } = scaleOf(source);
  const form = useForm({ defaultValues: { number: '' }, mode: 'onChange' });
  const go = form.handleSubmit(({ number }) => onGo(offsetOf(Number(number))));
  const problemWith = (typed: string) =>
    /^\s*\d+\s*$/.test(typed) && Number(typed) >= least && Number(typed) <= most
      ? undefined
      : `Enter a number from ${least} to ${withCommas(most)}.`;
  return (
    <FormProvider {...form}>
      <View className="px-4 pb-3 pt-1">
        <Field
          name="number"
          label={label}
          placeholder={`${least}–${most}`}
          inputMode="numeric"
          enterKeyHint="go"
          problemWith={problemWith}
          onSubmitEditing={() => go()}
          beside={
            <Button
              label="Go"
              disabled={!form.formState.isValid}
              onPress={go}
            />
          }
        />
      </View>
    </FormProvider>
  );
}

interface EntryProps {
  heading: Heading;
  page: number | null;
  isCurrent: boolean;
  onPress(): void;
}

function Entry({ heading, page, isCurrent, onPress }: EntryProps) {
  const name = [heading.text, page && `page ${page}`, isCurrent && 'current'];
  const indent = INDENTS[Math.min(heading.level, INDENTS.length) - 1];
  return (
    <Touchable
      label={name.filter(Boolean).join(', ')}
      onPress={onPress}
      className={`flex-row items-center gap-3 py-2 pr-4 ${indent} ${isCurrent ? 'bg-accent-tint' : 'bg-raised'}`}
    >
      <Label
        variant={heading.level === 1 ? 'contentsPart' : 'contents'}
        numberOfLines={3}
        className="min-w-0 flex-1"
      >
        {heading.text}
      </Label>
      {page !== null && (
        <Label variant="secondary" tone="inkSecondary">
          {page}
        </Label>
      )}
    </Touchable>
  );
}

export function ContentsSheet({ source, offset, onGo, onClose }: Props) {
  const { data: headings = [], isFetching, error } = useHeadings(source);
  const current = firstWhere(headings, heading => heading.start > offset) - 1;
  return (
    <Sheet tall ownScroll title="Contents" onDismiss={onClose}>
      <FlashList
        {...useScrollProps()}
        data={headings}
        keyExtractor={heading => String(heading.start)}
        renderItem={({ item, index }) => (
          <Entry
            heading={item}
            page={pageAt(source.pageStarts, item.start)}
            isCurrent={index === current}
            onPress={() => onGo(item.start)}
          />
        )}
        ListHeaderComponent={<GoToForm source={source} onGo={onGo} />}
        ListFooterComponent={
          <View className="p-4">
            <ErrorNotice error={error} />
            {isFetching && <Spinner label="Looking for headings" />}
            {!isFetching && !error && headings.length === 0 && (
              <Label tone="inkSecondary" className="text-center">
                No headings were found in this document.
              </Label>
            )}
          </View>
        }
      />
    </Sheet>
  );
}
