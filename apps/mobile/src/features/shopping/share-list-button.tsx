import type { DateRange } from '@sorrel/contracts';
import { formatDateRange, formatShoppingListText, type ShoppingLine } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { IconButton, useToast } from '../../components';
import { runSystemPrompt } from '../../device/system-prompt';

export function ShareListButton({
  week,
  lines,
}: {
  week: DateRange;
  lines: readonly ShoppingLine[];
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();

  function shareList(): void {
    const message = formatShoppingListText(
      t('shopping.shareHeading', { range: formatDateRange(week) }),
      lines,
    );
    runSystemPrompt(() => Share.share({ message })).catch(() =>
      showToast({ message: t('shopping.shareFailed'), isError: true }),
    );
  }

  return (
    <IconButton
      icon="share-outline"
      label={t('shopping.share')}
      isDisabled={lines.length === 0}
      onPress={shareList}
    />
  );
}
