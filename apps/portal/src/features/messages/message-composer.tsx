import { ActionIcon, Button, FileButton, Group, Image, Stack, Textarea } from '@mantine/core';
import {
  countExcessCharacters,
  isDraftSendable,
  type ChatComposer,
  type PhotoError,
} from '@sorrel/client';
import { LIMITS } from '@sorrel/contracts';
import { formatNumber } from '@sorrel/domain';
import { useRef, type KeyboardEvent, type ReactNode } from 'react';
import { IoArrowUp, IoCloudOffline, IoImageOutline, IoTimeOutline } from 'react-icons/io5';
import { useStore } from 'zustand';

import { chatConnection } from '../../api/chat-connection';
import { Callout } from '../../components/callout';

const PHOTO_ERROR_TEXTS: Record<PhotoError, string> = {
  too_large: 'This photo is over 10 MB. Choose a smaller one.',
  too_many_pixels: 'This photo is over 50 megapixels. Choose a smaller one.',
  not_image:
    'This file is damaged or isn’t a photo we can read. Choose a JPEG, PNG, WebP or GIF image.',
  upload_failed: 'The photo wasn’t added. Check your connection and try again.',
};

function getLengthError(text: string): string | undefined {
  const excessCount = countExcessCharacters(text);
  if (excessCount === 0) return undefined;
  return `Messages can have up to ${formatNumber(LIMITS.messageLength)} characters. Shorten this one by ${formatNumber(excessCount)}.`;
}

interface MessageComposerProps {
  composer: ChatComposer;
  patientName: string;
}

export function MessageComposer({ composer, patientName }: MessageComposerProps): ReactNode {
  const state = useStore(composer.store);
  const { draft, photoError, isUploadingPhoto } = state;
  const connectionStatus = useStore(chatConnection.statusStore);
  const inputRef = useRef<HTMLTextAreaElement>(null);
  const resetFileInputRef = useRef<() => void>(null);

  function attachFile(file: File | null): void {
    if (file) void composer.attachPhoto(file);
    // Without a reset, choosing the same file again fires no change event.
    resetFileInputRef.current?.();
    inputRef.current?.focus();
  }

  function sendDraft(): void {
    composer.sendDraft();
    inputRef.current?.focus();
  }

  function sendOnEnter(event: KeyboardEvent): void {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    sendDraft();
  }

  return (
    <Stack gap="xs">
      {(connectionStatus === 'stopped' || connectionStatus === 'disconnected') && (
        <Callout tone="warning" icon={IoCloudOffline}>
          Offline — message will send when connected
        </Callout>
      )}
      {photoError && <Callout tone="danger">{PHOTO_ERROR_TEXTS[photoError]}</Callout>}
      {draft.photo && (
        <Group gap="xs">
          <Image src={draft.photo.imageUrl} alt="Attached photo" w={72} h={72} radius={12} />
          <Button variant="subtle" onClick={() => composer.removePhoto()}>
            Remove photo
          </Button>
        </Group>
      )}
      <Group gap="xs" align="flex-start" wrap="nowrap">
        <FileButton
          accept="image/jpeg,image/png,image/webp,image/gif"
          resetRef={resetFileInputRef}
          onChange={attachFile}
        >
          {(buttonProps) => (
            <ActionIcon {...buttonProps} aria-label="Add a photo" loading={isUploadingPhoto}>
              <IoImageOutline />
            </ActionIcon>
          )}
        </FileButton>
        <Textarea
          ref={inputRef}
          aria-label="Message"
          placeholder={`Message ${patientName}`}
          flex={1}
          autosize
          maxRows={8}
          radius={22}
          value={draft.text}
          error={getLengthError(draft.text)}
          onChange={(event) => composer.setText(event.currentTarget.value)}
          onKeyDown={sendOnEnter}
        />
        <Button
          leftSection={draft.isSendRequested ? <IoTimeOutline /> : <IoArrowUp />}
          disabled={!isDraftSendable(state) || draft.isSendRequested}
          onClick={sendDraft}
        >
          {draft.isSendRequested ? 'Waiting to send' : 'Send'}
        </Button>
      </Group>
    </Stack>
  );
}
