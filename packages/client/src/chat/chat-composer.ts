import { LIMITS, type Photo, type ServerFrame } from '@sorrel/contracts';
import { createStore } from 'zustand/vanilla';

import { ApiError } from '../api-error';
import type { ChatConnection } from './chat-connection';
import type { ChatOutbox } from './chat-outbox';
import { EMPTY_DRAFT, type MessageContent, type MessageDraft } from './unsent-messages';

const TYPING_INTERVAL_MS = 2_500;

export type PhotoError = 'too_large' | 'too_many_pixels' | 'not_image' | 'upload_failed';

export interface ChatComposerState {
  draft: MessageDraft;
  isUploadingPhoto: boolean;
  /** Typing does not clear it, because an upload can fail while the caption is being typed. */
  photoError: PhotoError | null;
}

export interface ChatComposerOptions {
  connection: ChatConnection;
  patientId: string;
  uploadPhoto: (bytes: Blob | ArrayBuffer) => Promise<Photo>;
}

/** Returns the number of characters over the message limit, or 0. */
export function countExcessCharacters(text: string): number {
  return Math.max(0, text.trim().length - LIMITS.messageLength);
}

export function isDraftSendable({ draft, isUploadingPhoto }: ChatComposerState): boolean {
  const hasContent = draft.text.trim() !== '' || draft.photo !== null;
  return hasContent && !isUploadingPhoto && countExcessCharacters(draft.text) === 0;
}

function getPhotoError(error: unknown): PhotoError {
  if (!(error instanceof ApiError)) return 'upload_failed';
  if (error.reason === 'payload_too_large') return 'too_large';
  if (error.fieldErrors.photo === 'too_many_pixels') return 'too_many_pixels';
  return error.reason === 'validation_failed' ? 'not_image' : 'upload_failed';
}

/** The draft in a thread's input. A photo is uploaded when attached, so a draft is plain JSON. */
export class ChatComposer {
  readonly store = createStore<ChatComposerState>(() => ({
    draft: EMPTY_DRAFT,
    isUploadingPhoto: false,
    photoError: null,
  }));

  private readonly options: ChatComposerOptions;
  private readonly outbox: ChatOutbox;
  private lastTypingTimeMs = 0;

  constructor(options: ChatComposerOptions, outbox: ChatOutbox) {
    this.options = options;
    this.outbox = outbox;
  }

  setText(text: string): void {
    this.editDraft({ text });
    if (text !== '' && Date.now() - this.lastTypingTimeMs >= TYPING_INTERVAL_MS) {
      const { connection, patientId } = this.options;
      this.lastTypingTimeMs = Date.now();
      connection.sendFrame({ event: 'typing', data: { patientId } });
    }
  }

  async attachPhoto(bytes: Blob | ArrayBuffer): Promise<void> {
    if (('size' in bytes ? bytes.size : bytes.byteLength) > LIMITS.photoBytes) {
      this.setPhotoError('too_large');
      return;
    }
    // Withdraws a send request, which would otherwise send the text without its photo.
    this.editDraft({});
    this.store.setState({ isUploadingPhoto: true, photoError: null });
    try {
      this.editDraft({ photo: await this.options.uploadPhoto(bytes) });
    } catch (error) {
      this.setPhotoError(getPhotoError(error));
    } finally {
      this.store.setState({ isUploadingPhoto: false });
    }
  }

  removePhoto(): void {
    this.editDraft({ photo: null });
  }

  setPhotoError(photoError: PhotoError): void {
    this.store.setState({ photoError });
  }

  /** Without a connection, the draft stays in the input and is sent on `session.ready`. */
  sendDraft(): void {
    const state = this.store.getState();
    if (!isDraftSendable(state)) return;
    this.store.setState({ photoError: null });
    if (!this.options.connection.isReady) {
      this.store.setState({ draft: { ...state.draft, isSendRequested: true } });
      return;
    }
    this.lastTypingTimeMs = 0;
    this.store.setState({ draft: EMPTY_DRAFT });
    this.outbox.addMessage({ text: state.draft.text.trim(), photo: state.draft.photo });
  }

  handleFrame({ event }: ServerFrame): void {
    if (event === 'session.ready' && this.store.getState().draft.isSendRequested) this.sendDraft();
  }

  // An edit withdraws a send request, so that a reconnect never sends incomplete text.
  private editDraft(content: Partial<MessageContent>): void {
    this.store.setState(({ draft }) => ({
      draft: { ...draft, ...content, isSendRequested: false },
    }));
  }
}
