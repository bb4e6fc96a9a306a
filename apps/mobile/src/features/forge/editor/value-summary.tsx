import { skipToken, useQuery } from '@tanstack/react-query';
import type { CustomProduct } from '@tornado/model/custom-product';
import { formulaSummarySchema } from '@tornado/model/formula-api';
import { getFormulaEncoding } from '@tornado/model/formula/encoding';
import { getFormulaSummaryPath } from '@tornado/model/radar-api';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { describeFailure } from '../../../services/describe-failure';
import { useServices } from '../../../services/services';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { useFrameState, useViewerFormat, useViewerState } from '../../viewer/viewer-context';
import type { ProductDraft } from './use-product-draft';

/** Skipped without an expression or a frame that has its inputs. */
function useFormulaSummary(expression: string | undefined) {
  const { api } = useServices();
  const siteId = useViewerState((state) => state.site.id);
  const path = useFrameState(({ frames, selectedIndex }) => {
    const frame = frames[selectedIndex];
    if (expression === undefined || !frame || frame.cutIndex === null) return undefined;
    return getFormulaSummaryPath({ ...frame.scan, siteId, cutIndex: frame.cutIndex }, expression);
  });
  return useQuery({
    queryKey: ['formula-summary', path],
    queryFn: path
      ? ({ signal }) => api.requestJson(path, formulaSummarySchema, { signal })
      : skipToken,
    staleTime: Infinity,
  });
}

interface ValueSummaryProps {
  draft: ProductDraft;
  /** What the map shows, which lags behind the draft. */
  shownProduct: CustomProduct | undefined;
}

/** The range of the formula's values on the previewed sweep, which it also reports to `draft`. */
export function ValueSummary({ draft, shownProduct }: ValueSummaryProps) {
  const { formulaError, updateSweepRange } = draft;
  const { formatNumber } = useViewerFormat();
  const isCurrent = shownProduct?.expression === draft.product.expression;
  const { data, error, isFetching } = useFormulaSummary(
    isCurrent ? shownProduct.expression : undefined,
  );
  const sweepRange = data?.ranges?.withoutOutliers;

  useEffect(() => updateSweepRange(sweepRange), [sweepRange, updateSweepRange]);

  function describeValues(): string {
    if (formulaError)
      return shownProduct ? 'Showing the last working formula' : 'Showing reflectivity for now';
    if (error) return `No range of values. ${describeFailure(error)}`;
    if (!data) return isFetching || !isCurrent ? 'Calculating…' : 'No sweep to calculate on';
    if (!data.ranges) return 'No values on this sweep';
    const { min, max } = data.ranges.full;
    const { fractionDigits } = getFormulaEncoding(data.ranges.withoutOutliers);
    return `Values from ${formatNumber(min, fractionDigits)} to ${formatNumber(max, fractionDigits)}`;
  }

  return (
    <Text variant="detail" color="muted" isTabular numberOfLines={2} style={styles.text}>
      {describeValues()}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
