import { countExcessCharacters, isDraftSendable } from '@sorrel/client';
import { LIMITS } from '@sorrel/contracts';
import { formatNumber } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Callout } from '../../components';
import { useIsOnline } from '../../store';
import { useChat } from './chat-provider';

/** Shows only the most important notice, because an open keyboard leaves little space. */
export function ComposerNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { composer, connection } = useChat();
  const state = useStore(composer.store);
  const connectionStatus = useStore(connection.statusStore);
  const isOnline = useIsOnline();

  const excessCount = countExcessCharacters(state.draft.text);
  if (excessCount > 0) {
    return (
      <Callout
        tone="danger"
        isCompact
        message={t('messages.tooLong', { limit: formatNumber(LIMITS.messageLength) })}
        detail={t('messages.shortenBy', { excess: formatNumber(excessCount) })}
      />
    );
  }
  if (state.photoError) {
    return (
      <Callout tone="danger" isCompact message={t(`messages.photo.errors.${state.photoError}`)} />
    );
  }
  if (isOnline && connectionStatus !== 'disconnected') return null;

  const hint = t(
    state.draft.isSendRequested ? 'messages.offline.waiting' : 'messages.offline.tapSend',
  );
  return (
    <Callout
      tone="warning"
      isCompact
      icon="cloud-offline-outline"
      message={t('messages.offline.notice')}
      detail={isDraftSendable(state) ? hint : undefined}
    />
  );
}
