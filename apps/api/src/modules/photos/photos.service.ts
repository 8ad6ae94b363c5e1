import { Inject, Injectable } from '@nestjs/common';
import type { Photo } from '@sorrel/contracts';
import { DAY_MS } from '@sorrel/domain';
import { and, eq, lt, not } from 'drizzle-orm';

import { ApiException } from '../../common/api-exception';
import { CLOCK, getTimestamp, type Clock } from '../../common/clock';
import { DATABASE, type Database } from '../../database/database';
import { getFirstRow } from '../../database/queries';
import { ConversationAccessService } from '../access/conversation-access.service';
import { getSide, type Participant } from '../access/participant';
import { encodePhoto } from './encode-photo';
import { getPhotoUrl } from './photo-url';
import { photos } from './photos.table';

const UNSENT_PHOTO_LIFETIME_MS = 30 * DAY_MS;

@Injectable()
export class PhotosService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly accessService: ConversationAccessService,
  ) {}

  async createPhoto(participant: Participant, patientId: string, body: unknown): Promise<Photo> {
    // Decoding is slow, so it runs after an access check but outside the patient's lock.
    await this.accessService.assertAccess(participant, patientId);
    const jpegBytes = await encodePhoto(body);
    await this.deleteExpiredPhotos();
    const { id } = getFirstRow(
      await this.accessService.runTransaction(
        participant,
        patientId,
        'photo.upload',
        (transaction) =>
          transaction
            .insert(photos)
            .values({ patientId, jpegBytes, createdAt: getTimestamp(this.clock) })
            .returning({ id: photos.id }),
      ),
    );
    return { id, imageUrl: getPhotoUrl(getSide(participant), patientId, id) };
  }

  async getPhoto(participant: Participant, patientId: string, photoId: string): Promise<Buffer> {
    await this.accessService.authorizeAction(participant, patientId, 'photo.read');
    const [photo] = await this.database
      .select({ jpegBytes: photos.jpegBytes })
      .from(photos)
      .where(and(eq(photos.id, photoId), eq(photos.patientId, patientId)));
    if (!photo) throw new ApiException('not_found', `No photo has id ${photoId}`);
    return photo.jpegBytes;
  }

  private async deleteExpiredPhotos(): Promise<void> {
    const oldestTimestamp = getTimestamp(this.clock, -UNSENT_PHOTO_LIFETIME_MS);
    await this.database
      .delete(photos)
      .where(and(not(photos.isSent), lt(photos.createdAt, oldestTimestamp)));
  }
}
