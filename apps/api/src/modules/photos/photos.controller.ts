import { Body, Controller, Get, Post, StreamableFile } from '@nestjs/common';
import type { Photo } from '@sorrel/contracts';

import { IdParam } from '../../common/id-param';
import { Access, Principal } from '../access/access.decorators';
import type { PatientPrincipal, StaffPrincipal } from '../sessions/principals';
import { PhotosService } from './photos.service';

function createJpegResponse(bytes: Buffer): StreamableFile {
  return new StreamableFile(bytes, { type: 'image/jpeg' });
}

@Controller()
export class PhotosController {
  constructor(private readonly photosService: PhotosService) {}

  @Post('me/photos')
  @Access('patient')
  createOwnPhoto(@Principal() principal: PatientPrincipal, @Body() body: unknown): Promise<Photo> {
    return this.photosService.createPhoto(principal, principal.patient.id, body);
  }

  @Get('me/photos/:photoId')
  @Access('patient')
  async getOwnPhoto(
    @Principal() principal: PatientPrincipal,
    @IdParam('photoId') photoId: string,
  ): Promise<StreamableFile> {
    const patientId = principal.patient.id;
    return createJpegResponse(await this.photosService.getPhoto(principal, patientId, photoId));
  }

  @Post('patients/:patientId/photos')
  @Access('staff')
  createPhoto(
    @Principal() principal: StaffPrincipal,
    @IdParam('patientId') patientId: string,
    @Body() body: unknown,
  ): Promise<Photo> {
    return this.photosService.createPhoto(principal, patientId, body);
  }

  @Get('patients/:patientId/photos/:photoId')
  @Access('staff')
  async getPhoto(
    @Principal() principal: StaffPrincipal,
    @IdParam('patientId') patientId: string,
    @IdParam('photoId') photoId: string,
  ): Promise<StreamableFile> {
    return createJpegResponse(await this.photosService.getPhoto(principal, patientId, photoId));
  }
}
