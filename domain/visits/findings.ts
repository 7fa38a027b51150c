import { added, removed, changeSet, updated, type ChangeSet, type NewId, type RowChange } from '@/domain/editing';
import { newRow, type Fields, type Finding } from '@/domain/rows';

/** A position or a step has at most one of these. */
const MARKS = ['done', 'outOfStock', 'missing'] as const;

export type Mark = (typeof MARKS)[number];

export type FindingDraft = Pick<Finding, 'kind'> & Partial<Omit<Fields<'findings'>, 'visitId'>>;

/** What a finding is about: a reset's step if it names one, else a position. */
export type Subject = Omit<FindingDraft, 'kind'>;

/** A step's number or a position's id. */
export type SubjectKey = number | string;

export function keyOf({ step, positionId }: Subject): SubjectKey | null {
  return step ?? positionId ?? null;
}

function isMark(finding: Finding): finding is Finding & { kind: Mark } {
  return MARKS.some((mark) => mark === finding.kind);
}

export function marksIn(findings: readonly Finding[]): Map<SubjectKey | null, Mark> {
  return new Map(findings.filter(isMark).map((finding) => [keyOf(finding), finding.kind]));
}

/** What a manager wants to hear of. */
export function reportedIn<Found extends Pick<Finding, 'kind'>>(findings: readonly Found[]): Found[] {
  return findings.filter(({ kind }) => kind !== 'done' && kind !== 'photo');
}

/** What a reset that was given up passes on to the next, whose steps are others. */
export function carriedOver(findings: readonly Finding[]): FindingDraft[] {
  return findings
    .filter(({ kind }) => kind !== 'done')
    .map(({ kind, positionId, productId, name, place, text }) => ({ kind, positionId, productId, name, place, text }));
}

/** The ids of the attachments that were added during the visit. */
export function photoIdsIn(findings: readonly Pick<Finding, 'kind' | 'text'>[]): string[] {
  return findings.flatMap(({ kind, text }) => (kind === 'photo' ? text : []));
}

function changing(change: RowChange): ChangeSet {
  return changeSet({ verb: change.after ? 'mark' : 'unmark', table: 'findings', rowId: change.id }, [change]);
}

export function noting(visitId: string, draft: FindingDraft, newId: NewId): ChangeSet {
  const blank = { positionId: null, productId: null, step: null, name: '', place: '', text: '' };
  return changing(added('findings', newRow<'findings'>(newId(), { ...blank, ...draft, visitId })));
}

export function dropping(finding: Finding): ChangeSet {
  return changing(removed('findings', finding));
}

/** Puts `mark` in place of the one that the subject has among `findings`. Null takes that back. */
export function marking(
  visitId: string,
  findings: readonly Finding[],
  subject: Subject,
  mark: Mark | null,
  newId: NewId,
): ChangeSet[] {
  const held = findings.find((finding) => isMark(finding) && keyOf(finding) === keyOf(subject));
  if (!mark) return held ? [dropping(held)] : [];
  if (!held) return [noting(visitId, { ...subject, kind: mark }, newId)];
  return [changing(updated('findings', held, { kind: mark }))];
}
