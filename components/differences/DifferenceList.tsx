import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Copy, Gradually } from '@/components/ui';
import type { Difference } from '@/domain/compare';
import type { Voice } from '@/hooks/differences/words';

import { DifferenceRow } from './DifferenceRow';

const AT_FIRST = 20;
const MORE = 100;

interface DifferenceListProps {
  differences: readonly Difference[];
  voice: Voice;
  onPress?: (difference: Difference) => void;
}

/** It does not scroll, so it can stand in any screen or sheet. A long one grows on request. */
export function DifferenceList({ differences, voice, onPress }: DifferenceListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      {differences.length === 0 && <Copy ink="neutral">{t('differences.none')}</Copy>}
      <Gradually items={differences} atFirst={AT_FIRST} perTap={MORE}>
        {(shown) =>
          shown.map((difference, at) => (
            <DifferenceRow
              key={at}
              difference={difference}
              voice={voice}
              onPress={onPress && (() => onPress(difference))}
            />
          ))
        }
      </Gradually>
    </View>
  );
}
