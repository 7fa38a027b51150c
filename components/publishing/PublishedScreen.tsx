import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Copy, ScreenBody } from '@/components/ui';
import { mayEdit } from '@/domain/rows';
import { usePublishedLayout } from '@/hooks/publishing/use-published-layout';
import { usePublishedPlan } from '@/hooks/publishing/use-publishing';
import { useToday } from '@/hooks/publishing/use-today';
import { useCurrentUser } from '@/hooks/session/use-workspace';
import { useStores } from '@/hooks/stores/use-stores';

import { ManageRows, OtherNumbers } from './ManageRows';
import { PlanFrame } from './PlanFrame';
import { PlanPreview } from './PlanPreview';
import { PrintButton } from './PrintButton';
import { storesText, termText } from './words';

/** One number of a planogram, across all the stores that it went to. */
export function PublishedScreen({ planId }: { planId: string }): ReactElement {
  const query = usePublishedPlan(planId);
  const plan = query.data ?? undefined;
  const loaded = usePublishedLayout(plan?.id);
  const today = useToday();
  const mayManage = mayEdit(useCurrentUser(), 'publishedPlans');
  const storeIds = new Set(loaded.layout?.storeIds);
  const stores = (useStores('').data ?? []).flatMap(({ store }) => (storeIds.has(store.id) ? store : []));
  return (
    <PlanFrame plan={plan} query={query} parent="/stores">
      {plan && (
        <ScreenBody>
          <View>
            <Copy variant="strong">{termText(plan, today)}</Copy>
            {stores.length > 0 && (
              <Copy variant="note" ink="neutral">
                {storesText(stores)}
              </Copy>
            )}
          </View>
          <PlanPreview plan={plan} loaded={loaded} />
          {loaded.layout && <PrintButton plan={loaded.layout.plan} published={plan} />}
          {mayManage && <ManageRows plan={plan} />}
          {mayManage && <OtherNumbers plan={plan} />}
        </ScreenBody>
      )}
    </PlanFrame>
  );
}
