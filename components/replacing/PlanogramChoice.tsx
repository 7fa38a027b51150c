import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, CardList, CheckRow, Copy, Meter, NoMatches, Notice, Placeholder, SearchBar } from '@/components/ui';
import { foldForSearch } from '@/domain/rows';
import { addressText } from '@/hooks/analysis/address-text';
import { warningText } from '@/hooks/editor/edit-texts';
import { hasProblems, useReplacementPreview, type PreviewedUse } from '@/hooks/replacing/use-replacement-preview';

/** Fewer are taken in at a glance. */
const SEARCH_FROM = 8;

interface ChoiceProps {
  isBusy: boolean;
  onBack: () => void;
  onReplace: (planogramIds: string[]) => void;
}

function nameOf({ storeName, planogramName }: PreviewedUse): string {
  return `${storeName} › ${planogramName}`;
}

function Problems({ use }: { use: PreviewedUse }): ReactElement {
  const { t } = useTranslation();
  const lines = [
    ...use.misfits.map((misfit) => `${addressText(misfit.address)}: ${warningText(misfit)}`),
    ...use.kept.map((address) => `${addressText(address)}: ${t('history.replace.kept')}`),
  ];
  return (
    <View className="pl-9">
      {lines.map((line, at) => (
        <Copy key={at} variant="note" ink="alert">
          {line}
        </Copy>
      ))}
    </View>
  );
}

function UseList({ uses, isBusy, onBack, onReplace }: ChoiceProps & { uses: PreviewedUse[] }): ReactElement {
  const { t } = useTranslation();
  const [leftOut, setLeftOut] = useState<ReadonlySet<PreviewedUse>>(new Set());
  const [query, setQuery] = useState('');
  const wanted = foldForSearch(query.trim());
  const listed = wanted ? uses.filter((use) => foldForSearch(nameOf(use)).includes(wanted)) : uses;
  const chosen = uses.filter((use) => !leftOut.has(use));
  const troubled = uses.filter(hasProblems);

  function checkRow(label: string, some: PreviewedUse[]): ReactElement {
    function choose(isChosen: boolean): void {
      const next = new Set(leftOut);
      for (const use of some) next[isChosen ? 'delete' : 'add'](use);
      setLeftOut(next);
    }
    return <CheckRow label={label} checked={some.every((use) => !leftOut.has(use))} onChange={choose} />;
  }

  return (
    <>
      <CardList
        data={listed}
        keyExtractor={({ planogramId }) => planogramId}
        renderCard={(use) => (
          <>
            {checkRow(nameOf(use), [use])}
            <Problems use={use} />
          </>
        )}
        ListHeaderComponent={
          <View className="mb-3 gap-2 border-b border-line pb-2">
            {troubled.length > 0 ? (
              <Notice tone="caution" text={t('history.replace.misfits', { count: troubled.length })} />
            ) : (
              <Notice tone="good" icon="check-circle" text={t('history.replace.fits')} />
            )}
            {uses.length >= SEARCH_FROM && <SearchBar label={t('history.replace.search')} onChange={setQuery} />}
            <View>
              {listed.length > 0 && checkRow(t('history.replace.all', { count: listed.length }), listed)}
              {!wanted &&
                troubled.length > 1 &&
                checkRow(t('history.replace.troubled', { count: troubled.length }), troubled)}
            </View>
          </View>
        }
        ListEmptyComponent={<NoMatches query={query} />}
      />
      <View className="flex-row gap-2 border-t border-line px-4 pt-3">
        <Button label={t('common.back')} kind="outline" onPress={onBack} />
        <Button
          className="flex-1"
          label={t('history.replace.confirm', { count: chosen.length })}
          busy={isBusy}
          disabled={chosen.length === 0}
          onPress={() => onReplace(chosen.map(({ planogramId }) => planogramId))}
        />
      </View>
    </>
  );
}

/** The planograms that place the old product, all ticked at first, with what would no longer fit in each. */
export function PlanogramChoice({
  oldId,
  newId,
  ...choice
}: ChoiceProps & { oldId: string; newId: string }): ReactElement {
  const { t } = useTranslation();
  const { uses, share, trouble, reload } = useReplacementPreview(oldId, newId);
  if (trouble) {
    return (
      <Placeholder icon="alert-triangle" tone="caution" title={t('history.replace.noPreview')} message={trouble}>
        <Button label={t('common.tryAgain')} kind="tinted" onPress={reload} />
      </Placeholder>
    );
  }
  if (!uses) {
    return (
      <Placeholder icon="search" title={t('history.replace.checking')}>
        <Meter label={t('history.replace.checking')} share={share} />
      </Placeholder>
    );
  }
  if (uses.length === 0) return <Placeholder icon="layout" title={t('history.replace.unused')} />;
  return <UseList uses={uses} {...choice} />;
}
