import {
  ChatConnection,
  createChatThread,
  restoreUnsentMessages,
  type ChatThread,
} from '@sorrel/client';
import { randomUUID } from 'expo-crypto';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useDeviceAdapters } from '../../device/device-adapters-context';
import {
  useApi,
  useIsInForeground,
  useIsOnline,
  usePersistedValue,
  useProfile,
  useSession,
  useSessionActions,
} from '../../store';
import { UNSENT_MESSAGES, usePersistUnsentMessages } from './use-persist-unsent-messages';
import { usePullOnEvents } from './use-pull-on-events';

interface Chat extends ChatThread {
  connection: ChatConnection;
}

const ChatContext = createContext<Chat | null>(null);

/** Mount it once per session. The socket is open while the app is online and in the foreground. */
export function ChatProvider({ children }: PropsWithChildren): ReactElement {
  const { apiUrl } = useDeviceAdapters();
  const { listMessages, uploadPhoto } = useApi();
  const { token } = useSession();
  const { endSession } = useSessionActions();
  const patientId = useProfile().id;
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const [unsentMessages] = usePersistedValue(UNSENT_MESSAGES);

  const [chat] = useState((): Chat => {
    const connection = new ChatConnection({
      baseUrl: apiUrl,
      getToken: () => token,
      onSessionError: endSession,
    });
    const thread = createChatThread({
      connection,
      patientId,
      ownSide: 'patient',
      createId: randomUUID,
      listMessages,
      uploadPhoto,
    });
    restoreUnsentMessages(thread, unsentMessages);
    return { ...thread, connection };
  });

  usePersistUnsentMessages(chat);
  usePullOnEvents(chat.connection, chat.history);

  // iOS suspends a background app without closing its socket, so each foreground opens a new one.
  const shouldConnect = token !== null && isOnline && isInForeground;
  useEffect(() => {
    if (!shouldConnect) return;
    chat.connection.start();
    return () => chat.connection.stop();
  }, [chat, shouldConnect]);

  return <ChatContext value={chat}>{children}</ChatContext>;
}

export function useChat(): Chat {
  const chat = useContext(ChatContext);
  if (!chat) throw new Error('useChat requires a ChatProvider');
  return chat;
}
