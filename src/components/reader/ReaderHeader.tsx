import { View } from 'react-native';
import { pageAt } from '../../document/pages';
import type { Find } from '../../hooks/useFind';
import type { SourceDocument } from '../../types/document';
import { DOCUMENT_KINDS } from '../common/documentKinds';
import { Header } from '../common/Header';
import { IconButton } from '../common/IconButton';
import { Meter } from '../common/Meter';
import { FindBar } from './FindBar';

interface Props {
  source: SourceDocument;
  offset: number;
  find: Find;
  onOpenContents(): void;
  onOpenAppearance(): void;
}

export function ReaderHeader({
  source,
  offset,
  find,
  onOpenContents,
  onOpenAppearance,
}: Props) {
  const page = pageAt(source.pageStarts, offset);
  const fraction = offset / Math.max(1, source.text.length - 1);
  const reached =
    page === null
      ? `${Math.round(fraction * 100)}%`
      : `page ${page} of ${source.pageStarts.length}`;
  const place = `${DOCUMENT_KINDS[source.kind].name} · ${reached}`;

  if (find.query !== null) {
    return <FindBar find={find} place={place} />;
  }
  return (
    <Header
      title={source.title}
      subtitle={place}
      action={
        <View className="-ml-1 flex-row">
          <IconButton
            label="Find"
            icon="search-outline"
            onPress={() => find.open(offset)}
          />
          <IconButton
            label="Contents"
            icon="list-outline"
            onPress={onOpenContents}
          />
          <IconButton
            label="Appearance"
            icon="contrast-outline"
            onPress={onOpenAppearance}
          />
        </View>
      }
    >
      <Meter thin label="Reading progress" fraction={fraction} />
    </Header>
  );
}
