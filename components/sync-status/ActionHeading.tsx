import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Copy } from '@/components/ui';
import type { ActionSummary } from '@/hooks/sync/use-pending-actions';

import { actionText, placeText } from './words';

/** What the user did, and where. */
export function ActionHeading({ action }: { action: ActionSummary }): ReactElement {
  const place = placeText(action);
  return (
    <View className="gap-0.5">
      <Copy variant="strong">{actionText(action)}</Copy>
      {place ? (
        <Copy variant="note" ink="neutral">
          {place}
        </Copy>
      ) : null}
    </View>
  );
}
