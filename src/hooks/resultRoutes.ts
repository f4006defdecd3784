import { RUN_KIND_LABELS } from '../constants/messages/results';
import { isList } from '../evidence/results/selectResult';
import type { Routes } from '../types/navigation';
import type { AiRun, RunKind } from '../types/run';
import { rootNavigation } from './rootNavigation';
import { toastDone, toastProblem } from './toasts';

type Panel = Routes['AiPanel'];

export function kindShownBy({
  tab,
  extractKind = 'keyPoints',
}: Panel): RunKind {
  return ({ summary: 'summary', ask: 'answer', extract: extractKind } as const)[
    tab
  ];
}

export function panelShowing({ id: runId, documentId, kind }: AiRun): Panel {
  return isList(kind)
    ? { documentId, runId, tab: 'extract', extractKind: kind }
    : { documentId, runId, tab: kind === 'answer' ? 'ask' : 'summary' };
}

function isWatched({ documentId, kind }: AiRun): boolean {
  const route = rootNavigation.getCurrentRoute();
  return (
    route?.name === 'AiPanel' &&
    route.params.documentId === documentId &&
    kindShownBy(route.params) === kind
  );
}

/** Shows a run that has just been saved, or tells a user who has gone elsewhere. */
export function presentSavedRun(run: AiRun) {
  if (!rootNavigation.isReady()) {
    return;
  }
  if (isWatched(run)) {
    rootNavigation.setParams({ runId: undefined });
    return;
  }
  const name = RUN_KIND_LABELS[run.kind];
  const open = {
    label: 'Open',
    onPress: () =>
      rootNavigation.navigate('AiPanel', panelShowing(run), { pop: true }),
  };
  if (run.status === 'failed') {
    toastProblem(`${name} failed`, open);
  } else if (run.items.some(claim => claim.supported)) {
    toastDone(`${name} ready`, open);
  } else {
    toastProblem(`${name} ended with nothing to cite`, open);
  }
}
