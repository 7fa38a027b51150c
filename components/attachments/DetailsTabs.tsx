import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Pills } from '@/components/ui';
import { useAttachments, type Parent } from '@/hooks/attachments/use-attachments';

import { AddFileButtons } from './AddFileButtons';
import { FileList } from './FileList';

type Tab = 'details' | 'attachments';

/** Puts a sheet's content and its item's files on two tabs. The content stays mounted, so typed text is kept. */
export function DetailsTabs({ parent, children }: { parent: Parent; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>('details');
  const files = useAttachments(parent);
  const count = files.data?.length ?? 0;
  const tabs = [
    { value: 'details', label: t('attachments.tabs.details') },
    { value: 'attachments', label: t(count > 0 ? 'attachments.tabs.counted' : 'attachments.tabs.files', { n: count }) },
  ] as const;

  function open(next: Tab): void {
    Keyboard.dismiss();
    setTab(next);
  }

  return (
    <>
      <Pills label={t('attachments.tabs.label')} choices={tabs} value={tab} onChange={open} />
      <View className="gap-4" style={{ display: tab === 'details' ? 'flex' : 'none' }}>
        {children}
      </View>
      {tab === 'attachments' && (
        <>
          <AddFileButtons parent={parent} />
          <FileList files={files} parent={parent} />
        </>
      )}
    </>
  );
}

/** For a `FormSheet`'s `frame`. */
export function withAttachmentsTab(parent: Parent): (form: ReactElement) => ReactElement {
  return function frame(form) {
    return <DetailsTabs parent={parent}>{form}</DetailsTabs>;
  };
}
