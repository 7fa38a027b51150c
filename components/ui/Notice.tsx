import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { tones, type Tone } from '@/constants/theme';

import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** More under the text, such as a button. */
  children?: ReactNode;
}

/** A tinted message that stays in the page. */
export function Notice({ text, tone = 'alert', icon = 'alert-circle', children }: NoticeProps): ReactElement {
  return (
    <View className="gap-3 rounded-input p-3" style={{ backgroundColor: tones[tone].tint }}>
      <View role={tone === 'alert' ? 'alert' : undefined} className="flex-row gap-2.5">
        <Icon name={icon} ink={tone} />
        <Copy variant="label" ink={tone} className="flex-1">
          {text}
        </Copy>
      </View>
      {children}
    </View>
  );
}
