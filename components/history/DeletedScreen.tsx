import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { CardList, Loading, Placeholder, Screen } from '@/components/ui';
import type { DeletedItem } from '@/domain/history/deletions';
import { useAuthorName } from '@/hooks/history/use-author-name';
import { useDeleted } from '@/hooks/history/use-deleted';
import { useJob } from '@/hooks/history/use-job';
import { useCurrentUser } from '@/hooks/session/use-workspace';
import { useGoBack } from '@/hooks/ui/use-go-back';

import { DeletedCard, MassDeletionCard } from './DeletedCards';
import { JobStatus } from './JobStatus';
import { TroubleNotice } from './TroubleNotice';

function DeletedList(): ReactElement {
  const { t } = useTranslation();
  const { items, massDeletions, trouble, loadMore, reload } = useDeleted();
  const { job, isBusy, start } = useJob(null);
  const authorName = useAuthorName();
  const disabled = isBusy || !!trouble;

  /** A mass deletion stands above its newest item. */
  function renderCard(item: DeletedItem): ReactElement {
    const shared = { author: authorName(item.userId), disabled };
    const mass = massDeletions.find(({ to }) => to === item.stamp);
    return (
      <>
        {mass && (
          <MassDeletionCard {...shared} deletion={mass} onRestore={() => start({ kind: 'restoreAll', ...mass })} />
        )}
        <DeletedCard
          {...shared}
          item={item}
          onRestore={() => start({ kind: 'restore', table: item.table, rowId: item.id })}
        />
      </>
    );
  }

  if (!items) return <Loading />;
  return (
    <>
      {job && (
        <ScrollView tabIndex={0} className="mx-4 mb-2 max-h-56 shrink-0 grow-0">
          <JobStatus job={job} />
        </ScrollView>
      )}
      <CardList
        data={items}
        keyExtractor={({ id }) => id}
        renderCard={renderCard}
        onEndReached={loadMore}
        ListHeaderComponent={
          <TroubleNotice trouble={trouble} reload={reload} offlineText={t('history.deleted.offline')} />
        }
        ListFooterComponent={loadMore && <Loading />}
        ListEmptyComponent={
          <Placeholder
            icon="trash-2"
            title={t(trouble ? 'history.deleted.noneSeen' : 'history.deleted.empty')}
            message={t('history.deleted.emptyHint')}
          />
        }
      />
    </>
  );
}

export function DeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack('/account');
  const isManager = useCurrentUser().role === 'manager';
  return (
    <Screen title={t('history.deleted.title')} subtitle={t('history.deleted.subtitle')} onBack={goBack}>
      {isManager ? (
        <DeletedList />
      ) : (
        <Placeholder
          icon="lock"
          title={t('history.deleted.managersOnly')}
          message={t('history.deleted.managersOnlyHint')}
        />
      )}
    </Screen>
  );
}
