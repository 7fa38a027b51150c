import { NO_HISTORY, redo, undo, withStep, type Accepted, type EditResult, type History } from '@/domain/editing';
import { planOf, withChanges, type Plan } from '@/domain/layout';
import type { PlanogramRows } from '@/domain/rows';
import type { DataChange } from '@/services/database/change-feed.service';
import type { LocalDatabase } from '@/services/database/local-database.service';

import { updateFor } from './plan-update';

export type Edit = (plan: Plan) => EditResult;

export type PlanStorage = Pick<LocalDatabase, 'loadPlanogram' | 'commit' | 'subscribe'>;

export interface OpenPlanState {
  status: 'loading' | 'ready' | 'missing' | 'failed';
  loadError: Error | null;
  /** What is drawn, with any preview. */
  plan: Plan | null;
  history: History;
}

export const LOADING: OpenPlanState = { status: 'loading', loadError: null, plan: null, history: NO_HISTORY };

/** One open planogram. An edit is drawn at once and saved after. */
export class PlanSession {
  private plan: Plan | null = null;
  private history = NO_HISTORY;
  private previewed: Edit | null = null;
  private editsMade = 0;
  private stale = false;
  private loading = false;

  constructor(
    private readonly planogramId: string,
    private readonly storage: PlanStorage,
    private readonly publish: (state: Partial<OpenPlanState>) => void,
    private readonly onSaveFailed: (error: Error) => void,
  ) {}

  /** Reads the planogram and follows the database, until the returned function is called. */
  start(): () => void {
    const unsubscribe = this.storage.subscribe((change) => this.receive(change));
    this.refresh();
    return unsubscribe;
  }

  refresh(): void {
    this.stale = true;
    void this.loadWhileStale();
  }

  run(edit: Edit): EditResult | null {
    if (!this.plan) return null;
    const result = edit(this.plan);
    if (result.ok && result.changeSet.changes.length > 0) {
      this.take(this.plan, result, withStep(this.history, result.changeSet));
    }
    return result;
  }

  /** Draws an edit without making it, until the next preview or `endPreview`. A refused one draws nothing. */
  preview(edit: Edit): EditResult | null {
    this.previewed = edit;
    return this.draw();
  }

  /** With `keep`, makes the edit last previewed: one undo step and one pending change for the whole gesture. */
  endPreview(keep: boolean): EditResult | null {
    const edit = this.previewed;
    if (!edit) return null;
    this.previewed = null;
    const result = keep ? this.run(edit) : null;
    this.draw();
    return result;
  }

  travel(direction: 'undo' | 'redo'): EditResult | null {
    if (!this.plan) return null;
    const step = (direction === 'undo' ? undo : redo)(this.plan, this.history);
    if (!step) return null;
    if (step.result.ok) this.take(this.plan, step.result, step.history);
    else this.publish({ history: (this.history = step.history) });
    return step.result;
  }

  private draw(): EditResult | null {
    const { plan, history } = this;
    const result = plan && this.previewed && this.previewed(plan);
    this.publish({ plan: plan && result?.ok ? withChanges(plan, result.changeSet.changes) : plan, history });
    return result;
  }

  private take(plan: Plan, { changeSet, products }: Accepted, history: History): void {
    const historyBefore = this.history;
    this.editsMade++;
    this.plan = withChanges(plan, changeSet.changes, products);
    this.history = history;
    this.draw();
    this.storage.commit(changeSet).catch((error: Error) => {
      const { done, undone } = this.history;
      this.history =
        this.history === history ? historyBefore : { done: done.filter((step) => step !== changeSet), undone };
      // The database knows which of the edits made since were saved.
      this.refresh();
      this.onSaveFailed(error);
    });
  }

  private receive({ origin, topics, rows }: DataChange): void {
    if (!this.plan) {
      // It may yet arrive with a download, or be restored.
      if (!this.loading && (origin === 'reset' || topics.has('planograms') || topics.has('stores'))) this.refresh();
      return;
    }
    const { changes, products, needsReload } = updateFor(this.plan, rows);
    // Taking only some of the rows would show half of a colleague's action.
    if (needsReload || origin === 'reset') return this.refresh();
    if (changes.length === 0 && products.length === 0) return;
    this.plan = withChanges(this.plan, changes, products);
    this.draw();
  }

  private async loadWhileStale(): Promise<void> {
    if (this.loading) return;
    this.loading = true;
    try {
      while (this.stale) {
        this.stale = false;
        const editsBefore = this.editsMade;
        // An undo may place a product again, so those no longer placed are read too.
        const productIds = [...(this.plan?.rows.products.keys() ?? [])];
        const rows = await this.storage.loadPlanogram(this.planogramId, productIds);
        // Rows read before a tap would take that tap off the screen.
        if (this.editsMade !== editsBefore) this.stale = true;
        else this.show(rows);
      }
    } catch (error) {
      this.publish({ status: 'failed', loadError: error as Error });
    } finally {
      this.loading = false;
    }
  }

  private show(rows: PlanogramRows | null): void {
    this.plan = rows && planOf(rows, this.plan ?? undefined);
    this.draw();
    this.publish({ status: rows ? 'ready' : 'missing', loadError: null });
  }
}
