import {
  formatNumber,
  METRIC_DEFINITIONS,
  type MetricPoint,
  type ProgressMetric,
} from '@sorrel/domain';

import { i18n } from '../../i18n';

/** "1,900 of 2,000 ml". A measurement is not a share of its goal, so it stands alone. */
export function describePoint(
  { value, valueText, targetText }: MetricPoint,
  metric: ProgressMetric,
): string {
  if (value === null || valueText === null) return i18n.t('progress.noData');
  if (targetText === null || METRIC_DEFINITIONS[metric].chartType === 'line') return valueText;
  return i18n.t('progress.valueOfTarget', {
    value: metric === 'sleepMin' ? valueText : formatNumber(value),
    target: targetText,
  });
}
