import type { ChartType, MetricPoint } from '@sorrel/domain';

import { i18n } from '../../i18n';

/** "1,900 ml of 2,000 ml". A measurement is not a share of its goal, so it stands alone. */
export function describePoint(
  { valueText, targetText }: MetricPoint,
  chartType: ChartType,
): string {
  if (valueText === null) return i18n.t('progress.noData');
  if (targetText === null || chartType === 'line') return valueText;
  return i18n.t('progress.valueOfTarget', { value: valueText, target: targetText });
}
