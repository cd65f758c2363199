import {
  Bind,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Post,
  Req,
  Res,
} from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import { zoneUploadRules } from '@zoneahead/core/schemas/zone';
import { AdminOnly, Public } from '../http/access.js';
import { ValidBody } from '../http/input.js';
import { ZonesService } from './zones.service.js';

@Controller()
@Dependencies(ZonesService)
export class ZonesController {
  constructor(zones) {
    this.zones = zones;
  }

  @Get('zones')
  @Public()
  @ApiHeader({
    name: 'If-None-Match',
    required: false,
    description: 'The ETag of the table held. Unchanged, it gets a 304.',
  })
  @Bind(Req(), Res())
  async download(request, response) {
    const { tag, json, gzipped } = (await this.zones.current()).download;
    response.set({ ETag: tag, 'Cache-Control': 'no-cache' });
    response.vary('Accept-Encoding');
    // Express's own check gives up on the no-cache that some clients add.
    if (request.get('If-None-Match')?.includes(tag)) {
      response.status(304).end();
    } else if (request.acceptsEncodings('gzip')) {
      response.type('json').set('Content-Encoding', 'gzip').send(gzipped);
    } else {
      response.type('json').send(json);
    }
  }

  @Get('admin/zones')
  @AdminOnly()
  forEditing() {
    return this.zones.forEditing();
  }

  @Post('admin/zones')
  @HttpCode(200)
  @AdminOnly()
  @Bind(ValidBody(zoneUploadRules))
  upload(upload) {
    return this.zones.upload(upload);
  }
}
