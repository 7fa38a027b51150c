import { useEffect, useRef, useState } from 'react';

import {
  stage,
  streamOf,
  writeSheet,
  type OutSheet,
  type Pace,
  type SheetFormat,
  type SheetStream,
} from '@/domain/sheets';
import { useFaultText } from '@/hooks/importing/use-fault-text';
import { deliverFile } from '@/services/exporting/deliver-file.adapter';
import { sheetFile } from '@/services/exporting/out-file';
import { screenPace } from '@/services/importing/screen-pace';

/** A sheet that is made as it is written, or the work that fetches a whole one. */
export type SheetMaker = SheetStream | ((pace: Pace) => Promise<OutSheet>);

interface SheetExport {
  /** Only while the file is being made. */
  percent?: number;
  failure?: string;
  start: (title: string, format: SheetFormat, make: SheetMaker) => void;
}

/** Writes any sheet, and hands it to the share sheet or the browser's downloads. Leaving the screen ends it. */
export function useSheetExport(onDone: () => void): SheetExport {
  const faultText = useFaultText();
  const [state, setState] = useState<Omit<SheetExport, 'start'>>({});
  const running = useRef<AbortController>(null);

  useEffect(() => () => running.current?.abort(), []);

  async function run(title: string, format: SheetFormat, make: SheetMaker, pace: Pace): Promise<void> {
    const { bytes } = await (typeof make === 'function'
      ? writeSheet(streamOf(await make(stage(pace, 0, 0.6))), format, stage(pace, 0.6, 1))
      : writeSheet(make, format, pace));
    await pace(1);
    await deliverFile(sheetFile(title, format, bytes));
    setState({});
    onDone();
  }

  function start(title: string, format: SheetFormat, make: SheetMaker): void {
    if (running.current) return;
    running.current = new AbortController();
    setState({ percent: 0 });
    void run(
      title,
      format,
      make,
      screenPace((percent) => setState({ percent }), running.current.signal),
    )
      .catch((error: Error) => setState({ failure: faultText(error) }))
      .finally(() => (running.current = null));
  }

  return { ...state, start };
}
