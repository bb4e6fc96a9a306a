import type { Size } from '@tornado/render/camera';
import type { SkPicture } from '@tornado/render/skia';
import { recordChart, type ChartPainter } from '@tornado/render/sounding/chart-painter';
import { CHART_THEMES, type ChartTheme } from '@tornado/render/sounding/chart-theme';
import { useEffect, useMemo } from 'react';

import { useTheme } from '../../ui/theme';
import { useRenderContext } from '../map/use-render-context';

/** Skia draws on another thread, which may still hold a picture just after React replaced it. */
const DISPOSAL_DELAY_MS = 250;

export function useChartTheme(): ChartTheme {
  return CHART_THEMES[useTheme().name];
}

/** Records again only when `drawChart`, the size or the theme changes. */
export function useChartPicture(size: Size, drawChart: (chart: ChartPainter) => void): SkPicture {
  const context = useRenderContext();
  const theme = useChartTheme();
  const picture = useMemo(
    () => recordChart(context, theme, size, drawChart),
    [context, theme, size, drawChart],
  );
  useEffect(() => () => void setTimeout(() => picture.dispose(), DISPOSAL_DELAY_MS), [picture]);
  return picture;
}
