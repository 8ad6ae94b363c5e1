import { Inject, Injectable } from '@nestjs/common';
import { SESSION_CLOSE_CODE, type PatientSyncState } from '@sorrel/contracts';

import { ApiException } from '../../common/api-exception';
import { convertError } from '../../common/convert-error';
import { describeError, LOGGER, type Logger } from '../../common/logger';
import { CONFIG, type Config } from '../../config/config';
import { getAccountId, type Participant } from '../access/participant';
import { assertDisclaimerAccepted } from '../sessions/principals';
import { assertPortalOrigin, readSessionCookie } from '../sessions/session-cookie';
import { SessionsService } from '../sessions/sessions.service';
import type { ClientSocket } from './client-socket';

interface SocketSession {
  socket: ClientSocket;
  /** The patient's bearer token. A staff session uses the upgrade request's cookie. */
  token: string | undefined;
  accountId: string;
  participant: Participant;
}

function getSyncState(participant: Participant): PatientSyncState {
  if ('staff' in participant) return {};
  const { changeSequence, unreadByPatientCount } = participant.patient;
  return { cursor: String(changeSequence), unreadMessageCount: unreadByPatientCount };
}

/** The authenticated sockets of this instance. A failed authentication closes its socket. */
@Injectable()
export class SocketSessionsService {
  private readonly sessions = new Map<ClientSocket, SocketSession>();
  // Indexes of `sessions`, so that relaying an event does no work for unrelated sockets.
  private readonly sessionsByAccountId = new Map<string, SocketSession[]>();
  private readonly staffSessions = new Set<SocketSession>();

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly sessionsService: SessionsService,
  ) {}

  get hasStaffSessions(): boolean {
    return this.staffSessions.size > 0;
  }

  listStaffSessions(): SocketSession[] {
    return [...this.staffSessions];
  }

  listAccountSessions(accountId: string): readonly SocketSession[] {
    return this.sessionsByAccountId.get(accountId) ?? [];
  }

  async addSession(socket: ClientSocket, token: string | undefined): Promise<void> {
    if (this.sessions.has(socket)) {
      throw new ApiException('validation_failed', 'The socket is already authenticated');
    }
    const participant = await this.authenticateOrClose(socket, token);
    if (!participant) return;
    const accountId = getAccountId(participant);
    const session = { socket, token, participant, accountId };
    this.sessions.set(socket, session);
    this.sessionsByAccountId.set(accountId, [...this.listAccountSessions(accountId), session]);
    if ('staff' in participant) this.staffSessions.add(session);
    // The socket receives events from here on. A second read covers the time since the first.
    const currentParticipant = await this.refreshSession(socket);
    if (currentParticipant) socket.sendReady(getSyncState(currentParticipant));
  }

  /** Reads the session and its account again. Returns null if that closed the socket. */
  async refreshSession(socket: ClientSocket): Promise<Participant | null> {
    const session = this.sessions.get(socket);
    if (!session) {
      socket.close(SESSION_CLOSE_CODE, 'session_expired');
      return null;
    }
    const participant = await this.authenticateOrClose(socket, session.token);
    if (participant) session.participant = participant;
    return participant;
  }

  removeSession(socket: ClientSocket): void {
    const session = this.sessions.get(socket);
    if (!session) return;
    this.sessions.delete(socket);
    this.staffSessions.delete(session);
    const { accountId } = session;
    const otherSessions = this.listAccountSessions(accountId).filter((other) => other !== session);
    if (otherSessions.length > 0) this.sessionsByAccountId.set(accountId, otherSessions);
    else this.sessionsByAccountId.delete(accountId);
  }

  private async authenticateOrClose(
    socket: ClientSocket,
    token: string | undefined,
  ): Promise<Participant | null> {
    try {
      return await this.authenticateSocket(socket, token);
    } catch (error) {
      const { status, reason } = convertError(error);
      if (status < 500) {
        socket.close(SESSION_CLOSE_CODE, reason);
      } else {
        // A database outage must not sign anyone out.
        this.logger.error({ error: describeError(error) }, 'Socket authentication failed');
        socket.requestReconnect();
      }
      return null;
    }
  }

  private async authenticateSocket(
    { upgradeRequest }: ClientSocket,
    token: string | undefined,
  ): Promise<Participant> {
    if (token !== undefined) {
      const principal = await this.sessionsService.authenticatePatient(token);
      assertDisclaimerAccepted(principal);
      return principal;
    }
    const cookieToken = readSessionCookie(upgradeRequest);
    const principal = await this.sessionsService.authenticateStaff(cookieToken);
    assertPortalOrigin(upgradeRequest, this.config);
    return principal;
  }
}
