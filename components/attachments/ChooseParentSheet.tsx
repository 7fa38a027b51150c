import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardList, ListCard, LoadFailure, Loading, NoMatches, Placeholder, SearchBar, Sheet } from '@/components/ui';
import { foldForSearch } from '@/domain/rows';
import { usePlanogramChoices, type OutboxItem, type Parent } from '@/hooks/attachments/use-attachments';

interface ChooseParentSheetProps {
  upload: OutboxItem;
  onChoose: (parent: Parent) => void;
  onClose: () => void;
}

/** Offers the planograms, the file's own first, as a new home for it. */
export function ChooseParentSheet({ upload, onChoose, onClose }: ChooseParentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { data, error, reload } = usePlanogramChoices(upload.planogramId);
  const [query, setQuery] = useState('');
  const wanted = foldForSearch(query.trim());

  function choose(parentId: string): void {
    onClose();
    onChoose({ parentType: 'planogram', parentId });
  }

  function renderEmpty(): ReactElement {
    if (error) return <LoadFailure error={error} onRetry={reload} />;
    if (!data) return <Loading />;
    if (data.length > 0) return <NoMatches query={query} />;
    return (
      <Placeholder icon="layout" title={t('attachments.noPlanograms')} message={t('attachments.noPlanogramsHint')} />
    );
  }

  return (
    <Sheet tall title={t('attachments.chooseParent')} subtitle={upload.attachment.fileName} onClose={onClose}>
      <View className="px-4 pb-3">
        <SearchBar label={t('attachments.searchPlanograms')} onChange={setQuery} />
      </View>
      <CardList
        data={data?.filter(({ name, store }) => foldForSearch(`${store} ${name}`).includes(wanted))}
        keyExtractor={({ id }) => id}
        renderCard={({ id, name, store }) => (
          <ListCard leading="layout" title={name} subtitle={store} onPress={() => choose(id)} />
        )}
        ListEmptyComponent={renderEmpty()}
      />
    </Sheet>
  );
}
