import { StackActions } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { notImported } from '../../constants/messages/importing';
import { rootNavigation } from '../../hooks/rootNavigation';
import { toastDone, toastError } from '../../hooks/toasts';
import {
  ImportsContext,
  useImportProgress,
  useImports,
  useImportsState,
  type EndedImport,
} from '../../hooks/useImport';
import { ExplainedError } from '../../types/errors';
import { AfterOverlays, useIsOverlaid } from '../common/overlays';
import { Column, HomeBarSpace } from '../common/Screen';
import { ConflictDialog } from './ConflictDialog';
import { ImportProgressCard } from './ImportStatus';

/** One clean import opens its document, above whatever is being typed. */
function showOutcome({ documentIds, failures, isHandedOver }: EndedImport) {
  const route = rootNavigation.getCurrentRoute();
  const inLibrary = route?.name === 'Library';
  const [documentId] = documentIds;
  const [failure] = failures;
  if (failure && !inLibrary) {
    toastError(
      new ExplainedError(
        `${notImported(failure.fileName)}. ${failure.message}`,
      ),
    );
  } else if (documentIds.length > 1) {
    toastDone(`${documentIds.length} documents are in your library`);
  } else if (!failure && (inLibrary || isHandedOver)) {
    const isOpen =
      route?.name === 'Reader' && route.params?.documentId === documentId;
    if (!isOpen) {
      rootNavigation.dispatch(StackActions.push('Reader', { documentId }));
    }
  }
}

function Outcome() {
  const { ended, clearEnded } = useImports();
  const overlaid = useIsOverlaid();

  useEffect(() => {
    if (ended && !overlaid) {
      clearEnded();
      showOutcome(ended);
    }
  }, [ended, overlaid, clearEnded]);

  return null;
}

function HandOverProgress() {
  const progress = useImportProgress();
  return (
    progress?.isHandedOver && (
      <View className="absolute inset-x-0 bottom-0">
        <Column className="p-4">
          <ImportProgressCard {...progress} />
        </Column>
        <HomeBarSpace />
      </View>
    )
  );
}

/** It stands above the navigator, whose every redraw would otherwise redraw the Library. */
export function ImportsProvider({ children }: { children: ReactNode }) {
  return <ImportsContext value={useImportsState()}>{children}</ImportsContext>;
}

interface Props {
  /** The Library shows progress and errors in its list. */
  inLibrary: boolean;
  children: ReactNode;
}

/** Shows imports on every screen. It never opens anything over a sheet or dialog. */
export function ImportHost({ inLibrary, children }: Props) {
  const { conflict } = useImports();
  return (
    <>
      {children}
      <Outcome />
      {!inLibrary && !conflict && <HandOverProgress />}
      {conflict && (
        <AfterOverlays key={conflict.existing.id + conflict.fileName}>
          <ConflictDialog {...conflict} />
        </AfterOverlays>
      )}
    </>
  );
}
