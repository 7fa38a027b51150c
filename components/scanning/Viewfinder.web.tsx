import { useState, type ReactElement } from 'react';

import { useBrowserCamera, type CameraTrouble } from '@/hooks/scanning/use-browser-camera';

import { AimFrame } from './AimFrame';
import { CameraNotice } from './CameraNotice';

const FILL = { width: '100%', height: '100%', objectFit: 'cover' } as const;

interface ViewfinderProps {
  onRead: (text: string) => void;
}

function Picture({ onRead, onTrouble }: ViewfinderProps & { onTrouble: (to: CameraTrouble) => void }): ReactElement {
  const video = useBrowserCamera(onRead, onTrouble);
  return <video ref={video} data-testid="viewfinder" aria-hidden autoPlay muted playsInline style={FILL} />;
}

/** Not expo-camera, whose browser build fetches its decoder from a CDN and so fails offline. */
export function Viewfinder({ onRead }: ViewfinderProps): ReactElement {
  const [trouble, setTrouble] = useState<CameraTrouble | null>(null);
  if (trouble) return <CameraNotice trouble={trouble} onRetry={() => setTrouble(null)} />;
  return (
    <AimFrame>
      <Picture onRead={onRead} onTrouble={setTrouble} />
    </AimFrame>
  );
}
