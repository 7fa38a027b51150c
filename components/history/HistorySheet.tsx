import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileCard } from '@/components/attachments/FileCard';
import { parentText } from '@/components/attachments/words';
import { CardList, Loading, Placeholder, Sheet } from '@/components/ui';
import type { Plan } from '@/domain/layout';
import { closeSheet, useEditor } from '@/hooks/editor/use-editor';
import { useAuthorName } from '@/hooks/history/use-author-name';
import { useHistory, type HistoryItem } from '@/hooks/history/use-history';
import { useTakeBack } from '@/hooks/history/use-take-back';

import { ActionCard } from './ActionCard';
import { PhotoThumbnail } from './PhotoThumbnail';
import { TroubleNotice } from './TroubleNotice';

function HistoryList({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { items, products, trouble, loadMore, reload } = useHistory(plan.planogram.id);
  const takeBack = useTakeBack(plan.planogram.id);
  const authorName = useAuthorName();

  function renderCard(item: HistoryItem): ReactElement {
    if ('attachment' in item) {
      const { id, kind } = item.attachment;
      const thumbnail = kind === 'image' ? <PhotoThumbnail id={id} /> : undefined;
      return <FileCard file={item} where={parentText(item)} leading={thumbnail} />;
    }
    return (
      <ActionCard
        action={item}
        names={{ plan, products }}
        author={item.source === 'unsent' ? t('history.you') : authorName(item.userId)}
        isBusy={takeBack.busyId === item.id}
        onTakeBack={() => takeBack.start(item)}
      />
    );
  }

  if (!items) return <Loading />;
  return (
    <CardList
      data={items}
      keyExtractor={(item) => ('attachment' in item ? item.attachment : item).id}
      renderCard={renderCard}
      onEndReached={loadMore}
      ListHeaderComponent={<TroubleNotice trouble={trouble} reload={reload} offlineText={t('history.offline')} />}
      ListFooterComponent={loadMore && <Loading />}
      ListEmptyComponent={<Placeholder icon="clock" title={t('history.empty')} message={t('history.emptyHint')} />}
    />
  );
}

export function HistorySheet(): ReactElement {
  const { t } = useTranslation();
  const plan = useEditor((state) => state.plan);
  return (
    <Sheet tall title={t('history.title')} subtitle={t('history.subtitle')} onClose={closeSheet}>
      {plan && <HistoryList plan={plan} />}
    </Sheet>
  );
}
