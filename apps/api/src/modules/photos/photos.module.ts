import { Module } from '@nestjs/common';

import { AccessModule } from '../access/access.module';
import { PhotosController } from './photos.controller';
import { PhotosService } from './photos.service';

@Module({
  imports: [AccessModule],
  controllers: [PhotosController],
  providers: [PhotosService],
})
export class PhotosModule {}
