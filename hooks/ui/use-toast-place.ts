import { useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { create } from 'zustand';

type Bar = RefObject<View | null>;

interface Band {
  top: number;
  bottom: number;
}

const GAP = 4;

const useBars = create<{ bars: Bar[] }>(() => ({ bars: [] }));

/** Keeps toasts off the view that takes the returned ref: a title or a row of controls near the top of the screen. */
export function useClearOfToast(): Bar {
  const bar = useRef<View>(null);
  useEffect(() => {
    useBars.setState(({ bars }) => ({ bars: [...bars, bar] }));
    return () => useBars.setState(({ bars }) => ({ bars: bars.filter((other) => other !== bar) }));
  }, []);
  return bar;
}

/** For a bar that has moved since it was mounted. */
export function placeToastAgain(): void {
  useBars.setState(({ bars }) => ({ bars: [...bars] }));
}

/** The highest place, from `highest` down, where a toast of this height covers no bar. */
export function useToastTop(highest: number, height: number): number {
  const bars = useBars((state) => state.bars);
  const [bands, setBands] = useState<Band[]>([]);

  useLayoutEffect(() => {
    const found: Band[] = [];
    for (const bar of bars) {
      bar.current?.measure((_x, _y, _width, barHeight, _left, top) => {
        found.push({ top, bottom: top + barHeight });
        setBands([...found].sort((one, other) => one.top - other.top));
      });
    }
  }, [bars, height]);

  return bands.reduce((y, { top, bottom }) => (top < y + height && bottom + GAP > y ? bottom + GAP : y), highest);
}
