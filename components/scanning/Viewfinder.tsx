import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isPartRead } from '@/domain/finding';
import { useCameraAccess } from '@/hooks/scanning/use-camera-access';

import { AimFrame } from './AimFrame';
import { CameraNotice } from './CameraNotice';

const RETAIL_CODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128'] };

/** The camera runs while this is mounted. `onRead` gets the text of each barcode in each frame. */
export function Viewfinder({ onRead }: { onRead: (text: string) => void }): ReactElement {
  const access = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);
  if (access === 'refused' || hasFailed) {
    return <CameraNotice trouble={access === 'refused' ? 'refused' : 'failed'} onRetry={() => setHasFailed(false)} />;
  }
  return (
    <AimFrame>
      {access === 'granted' && (
        <CameraView
          testID="viewfinder"
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={RETAIL_CODES}
          onBarcodeScanned={({ data, type }) => isPartRead(data, type === 'itf14') || onRead(data)}
          onMountError={() => setHasFailed(true)}
        />
      )}
    </AimFrame>
  );
}
