import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Loading, Placeholder, Screen, ScreenBody } from '@/components/ui';
import type { ImportKind, SourceFile } from '@/domain/importing';
import { useHasCatalogue } from '@/hooks/catalogue/use-has-catalogue';
import { useImportKinds } from '@/hooks/importing/use-import-kinds';
import { useSourceFiles } from '@/hooks/importing/use-source-files';
import { useStoreChoices } from '@/hooks/importing/use-store-choices';
import { useGoBack } from '@/hooks/ui/use-go-back';

import { FileImport } from './FileImport';

interface ImportScreenProps {
  kind: ImportKind;
  /** The store that planograms go to unless the user chooses another. */
  storeId?: string;
}

function hasAny(files: SourceFile[]): files is [SourceFile, ...SourceFile[]] {
  return files.length > 0;
}

function ImportBody({ kind, storeId, onDone }: ImportScreenProps & { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const { files, pick, choose } = useSourceFiles();
  const { stores, areAll } = useStoreChoices();
  const isReady = useHasCatalogue();
  const chooseFiles = (): void => choose(kind === 'pictures' ? 'many' : 'one');

  if (!stores) return <Loading />;
  if (hasAny(files)) {
    const usualStore = stores.find(({ id }) => id === storeId) ?? (areAll && stores.length > 1 ? undefined : stores[0]);
    return (
      <FileImport
        key={pick}
        kind={kind}
        files={files}
        storeId={usualStore?.id}
        onChooseAnother={chooseFiles}
        onDone={onDone}
      />
    );
  }
  return (
    <ScreenBody>
      <Placeholder
        icon="upload"
        title={t(`importing.kinds.${kind}.intro`)}
        message={
          isReady
            ? `${t(`importing.kinds.${kind}.hint`)} ${t('importing.previewFirst')}`
            : t('catalogue.stillDownloading')
        }
      >
        {kind === 'pictures' && (
          <Button
            label={t('importing.chooseFolder')}
            icon="folder"
            disabled={!isReady}
            onPress={() => choose('folder')}
          />
        )}
        <Button
          label={t(kind === 'pictures' ? 'importing.choosePictures' : 'importing.choose')}
          kind={kind === 'pictures' ? 'tinted' : 'primary'}
          icon="file"
          disabled={!isReady}
          onPress={chooseFiles}
        />
      </Placeholder>
    </ScreenBody>
  );
}

export function ImportScreen({ kind, storeId }: ImportScreenProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack('/import');
  const mayImport = useImportKinds().includes(kind);
  return (
    <Screen title={t(`importing.kinds.${kind}.action`)} onBack={goBack}>
      {mayImport ? (
        <ImportBody kind={kind} storeId={storeId} onDone={goBack} />
      ) : (
        <Placeholder icon="lock" title={t('importing.managersOnly')} message={t('importing.managersOnlyHint')} />
      )}
    </Screen>
  );
}
