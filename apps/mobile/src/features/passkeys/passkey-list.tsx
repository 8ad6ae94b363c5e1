import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, Footnote, ListCard, LoadingState } from '../../components';
import { describeError } from '../../i18n';
import { usePasskeysQuery } from './passkey-requests';
import { PasskeyRow } from './passkey-row';

export function PasskeyList(): ReactElement {
  const { t } = useTranslation();
  const query = usePasskeysQuery();

  if (query.isPending) return <LoadingState />;
  if (query.isError) {
    return (
      <ErrorState
        title={t('passkeys.loadFailed')}
        message={describeError(query.error)}
        onRetry={() => void query.refetch()}
      />
    );
  }
  if (query.data.items.length === 0) {
    return (
      <EmptyState icon="key" title={t('passkeys.empty')} message={t('passkeys.description')} />
    );
  }
  return (
    <>
      <ListCard>
        {query.data.items.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} />
        ))}
      </ListCard>
      <Footnote text={t('passkeys.description')} />
    </>
  );
}
