import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Loading, Placeholder, Screen, ScreenBody } from '@/components/ui';
import { useCatalogueFile } from '@/hooks/catalogue/use-catalogue-file';
import { useFaultText } from '@/hooks/catalogue/use-fault-text';
import { useMayEditProducts } from '@/hooks/catalogue/use-product';
import { useSyncState } from '@/hooks/sync/use-sync-state';
import { useGoBack } from '@/hooks/ui/use-go-back';

import { FileImport } from './FileImport';

function ImportBody({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const faultText = useFaultText();
  const { file, reading, error, choose } = useCatalogueFile();
  const hasWholeCatalogue = useSyncState((state) => state.download.finished);

  if (reading) return <Loading />;
  if (file) return <FileImport file={file} onChooseAnother={choose} onDone={onDone} />;
  const hint = t(hasWholeCatalogue ? 'importing.introHint' : 'catalogue.stillDownloading');
  return (
    <ScreenBody>
      <Placeholder
        icon={error ? 'alert-triangle' : 'upload'}
        tone={error ? 'alert' : 'brand'}
        title={t(error ? 'importing.unreadable' : 'importing.intro')}
        message={error ? faultText(error) : hint}
      >
        <Button label={t('importing.choose')} icon="folder" disabled={!hasWholeCatalogue} onPress={choose} />
      </Placeholder>
    </ScreenBody>
  );
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack('/products');
  const mayEdit = useMayEditProducts();
  return (
    <Screen title={t('importing.title')} onBack={goBack}>
      {mayEdit ? (
        <ImportBody onDone={goBack} />
      ) : (
        <Placeholder icon="lock" title={t('importing.managersOnly')} message={t('importing.managersOnlyHint')} />
      )}
    </Screen>
  );
}
