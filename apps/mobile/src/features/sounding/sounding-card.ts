import type { Sounding } from '@tornado/model/sounding';
import type { Size } from '@tornado/render/camera';
import type { FactCard } from '@tornado/render/fact-card';
import { recordChart, type ChartPainter } from '@tornado/render/sounding/chart-painter';
import type { ChartTheme } from '@tornado/render/sounding/chart-theme';
import { drawHodograph, drawHodographLabels } from '@tornado/render/sounding/hodograph';
import { createHodographView, OVERHEAD_CAMERA } from '@tornado/render/sounding/hodograph-view';
import { drawSkewT } from '@tornado/render/sounding/skew-t';
import { createSkewTAxes } from '@tornado/render/sounding/skew-t-axes';
import { CLIP_OP_INTERSECT } from '@tornado/render/skia';

import type { Format } from '../settings/use-format';
import { SPEED_UNITS } from './hodograph-card';
import { listIndexFigures } from './ingredients';
import { describeConditions, DISCLAIMER } from './readout-text';
import { formatSoundingTitles } from './source-text';

/** The charts are laid out larger and scaled down, so that both fit side by side. */
const CHART_SCALE = 0.66;
const SKEW_T_WIDTH_FRACTION = 0.62;
const CHART_GAP = 3;
const ATTRIBUTIONS = {
  model: 'A model estimate, not a measurement: NOAA Rapid Refresh',
  balloon: 'Weather balloon: Iowa Environmental Mesonet',
};

/** The picture that a sounding shares: its skew-T, hodograph, ingredients and rating. */
export function createSoundingCard(
  sounding: Sounding,
  format: Format,
  theme: ChartTheme,
): FactCard {
  const { levels } = sounding;
  const unit = SPEED_UNITS[format.unitSystem];
  return {
    ...formatSoundingTitles(sounding, format),
    figures: listIndexFigures(sounding, format),
    note: `${describeConditions(sounding).title}. ${DISCLAIMER}`,
    attribution: ATTRIBUTIONS[sounding.source.kind],
    drawPicture(context, canvas, { width, height }) {
      /** Leaves the origin where the next panel starts. */
      function drawPanel(
        widthFraction: number,
        drawChart: (chart: ChartPainter, size: Size) => void,
      ) {
        const size = { width: (widthFraction * width) / CHART_SCALE, height: height / CHART_SCALE };
        const picture = recordChart(context, theme, size, (chart) => drawChart(chart, size));
        canvas.save();
        canvas.clipRect({ x: 0, y: 0, ...size }, CLIP_OP_INTERSECT, false);
        canvas.drawColor(context.skia.Color(theme.background));
        canvas.drawPicture(picture);
        canvas.restore();
        picture.dispose();
        canvas.translate(size.width + CHART_GAP, 0);
      }

      canvas.scale(CHART_SCALE, CHART_SCALE);
      drawPanel(SKEW_T_WIDTH_FRACTION, (chart, size) =>
        drawSkewT(chart, createSkewTAxes(size, levels), levels),
      );
      drawPanel(1 - SKEW_T_WIDTH_FRACTION, (chart, size) => {
        const view = createHodographView(levels, OVERHEAD_CAMERA, size);
        drawHodograph(chart, view, unit);
        drawHodographLabels(chart, view, undefined, unit);
        chart.drawLabel('Hodograph · height in km', { x: 10, y: 16 }, 'left');
      });
    },
  };
}
