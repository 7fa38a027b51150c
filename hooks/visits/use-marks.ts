import { t } from 'i18next';

import { keyOf, type Mark, type Subject, type SubjectKey } from '@/domain/visits';
import { placeText } from '@/hooks/analysis/places';
import { differenceWords } from '@/hooks/differences/words';
import { sayNotSaved } from '@/hooks/editor/say-not-saved';
import { editorState, selectedPlace } from '@/hooks/editor/use-editor';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { showToast } from '@/hooks/ui/use-shown-toast';
import { playHaptic } from '@/services/editor/haptics.adapter';
import { addFinding, dropFinding, ensureVisit, setMark } from '@/services/visits/findings.service';
import { finishVisit } from '@/services/visits/finish.service';
import { showMark } from '@/services/visits/visit.state';
import type { Site } from '@/services/visits/visits.queries';

import { goOnFrom } from './route';
import { visitState } from './use-visit';

function stepSubject(step: number): Subject {
  const difference = visitState().steps[step];
  if (!difference) return { step };
  const { subject: name, place } = differenceWords(difference, 'instruction');
  if (!('product' in difference)) return { step, name, place };
  return { step, name, place, productId: difference.product.id, positionId: difference.to?.id ?? null };
}

/** The step or the position that the dock shows. */
export function shownSubject(): Subject {
  const state = editorState();
  if (state.step !== null) return stepSubject(state.step);
  const place = selectedPlace(state);
  if (!state.plan || !place?.position) return {};
  const { position, product } = place.position;
  return { positionId: position.id, productId: product.id, name: product.name, place: placeText(state.plan, place) };
}

function openSite(): Site {
  const planogram = editorState().plan?.planogram;
  if (!planogram) throw new Error(t('editor.missing'));
  return { storeId: planogram.storeId, planogramId: planogram.id, visitId: visitState().visitId };
}

interface Marks {
  /** Marks what the dock shows and goes on. Out of stock or missing, tapped again, is taken back. */
  mark: (mark: Mark) => void;
  tick: (step: number, isDone: boolean) => void;
  note: (subject: Subject, text: string) => Promise<void>;
  /** So that the photo which is about to be taken has a visit to belong to. */
  begin: () => void;
  drop: (findingId: string) => void;
  finish: (note: string) => Promise<void>;
}

/** None of these changes the layout. */
export function useMarks(): Marks {
  const { database } = useWorkspace();

  function save(key: SubjectKey, subject: Subject, kind: Mark | null): void {
    showMark(key, kind, setMark(database, openSite(), subject, kind)).catch(sayNotSaved);
    playHaptic('tick');
  }

  function mark(kind: Mark): void {
    const subject = shownSubject();
    const key = keyOf(subject);
    if (key === null) return;
    const isTakenBack = kind !== 'done' && visitState().marks.get(key) === kind;
    save(key, subject, isTakenBack ? null : kind);
    if (!isTakenBack) goOnFrom(key);
  }

  async function note(subject: Subject, text: string): Promise<void> {
    await addFinding(database, openSite(), { ...subject, kind: 'note', text });
    showToast({ text: t('visits.noteKept') });
  }

  async function finish(text: string): Promise<void> {
    const { visitId } = visitState();
    if (!visitId) throw new Error(t('visits.noneOpen'));
    await finishVisit(database, visitId, text);
    showToast({ text: t('visits.finished') });
  }

  return {
    mark,
    note,
    finish,
    tick: (step, isDone) => save(step, stepSubject(step), isDone ? 'done' : null),
    begin: () => void ensureVisit(database, openSite()).catch(sayNotSaved),
    drop: (findingId) => void dropFinding(database, findingId).catch(sayNotSaved),
  };
}
