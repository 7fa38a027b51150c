import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { tones, type Tone } from '@/constants/theme';

import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';

interface TagProps extends Pick<ViewProps, 'testID'> {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small status in words and colour. */
export function Tag({ label, tone = 'neutral', icon, testID }: TagProps): ReactElement {
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-input px-2 py-1"
      style={{ backgroundColor: tones[tone].tint }}
    >
      {icon && <Icon name={icon} size={12} ink={tone} />}
      <Copy variant="tag" ink={tone} testID={testID} className="shrink">
        {label}
      </Copy>
    </View>
  );
}
