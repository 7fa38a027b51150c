import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice } from '@/components/ui';
import { useAttach } from '@/hooks/attachments/use-attach';
import type { Parent } from '@/hooks/attachments/use-attachments';

import { CameraAccessNotice } from './CameraAccessNotice';

const SOURCES = [
  { source: 'photo', icon: 'camera' },
  { source: 'video', icon: 'video' },
  { source: 'gallery', icon: 'image' },
  { source: 'document', icon: 'file-text' },
] as const;

export function AddFileButtons({ parent }: { parent: Parent }): ReactElement {
  const { t } = useTranslation();
  const { attachFrom, savingFrom, cameraDenied, problems } = useAttach(parent);
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            kind={source === 'photo' ? 'primary' : 'tinted'}
            icon={icon}
            label={t(`attachments.sources.${source}`)}
            busy={savingFrom === source}
            className="grow basis-2/5"
            onPress={() => attachFrom(source)}
          />
        ))}
      </View>
      {cameraDenied && <CameraAccessNotice />}
      {problems.length > 0 && <Notice text={problems.join('\n\n')} />}
    </>
  );
}
