import {
  Bind,
  Controller,
  Dependencies,
  Get,
  Header,
  Param,
  Query,
  Res,
} from '@nestjs/common';
import { ApiParam, ApiQuery } from '@nestjs/swagger';
import {
  linkRules,
  newcomerRules,
  PROOF_LIFE_MINUTES,
} from '@zoneahead/core/schemas/account';
import { Public } from '../http/access.js';
import { SETTINGS } from '../platform/injected.js';
import { BROKEN_LINK_PAGE, invitationPage, proofPage } from './linkPages.js';

const APP_ID = 'uk.co.zoneahead';

const referralCodeRule = newcomerRules.fields.referralCode.required();

function pageFor(path, { token, referralCode }) {
  if (path === 'join' && referralCodeRule.isValidSync(referralCode)) {
    return invitationPage(referralCodeRule.cast(referralCode));
  }
  const isProof = Object.hasOwn(PROOF_LIFE_MINUTES, path);
  return isProof && linkRules.isValidSync({ token }) && proofPage(path, token);
}

@Controller()
@Public()
@Dependencies(SETTINGS)
export class LinksController {
  constructor(settings) {
    this.settings = settings;
  }

  // It never looks the token up, so a mail scanner's visit uses nothing.
  @Get('open/:path')
  @Header('X-Robots-Tag', 'noindex')
  @ApiParam({
    name: 'path',
    enum: ['join', ...Object.keys(PROOF_LIFE_MINUTES)],
  })
  @ApiQuery({ name: 'token', type: String, required: false })
  @ApiQuery({ name: 'referralCode', type: String, required: false })
  @Bind(Param('path'), Query(), Res({ passthrough: true }))
  open(path, query, response) {
    const page = pageFor(path, query);
    if (!page) response.status(404);
    return page || BROKEN_LINK_PAGE;
  }

  @Get('.well-known/apple-app-site-association')
  appleAssociation() {
    const { appleTeamId } = this.settings;
    const app = {
      appIDs: [`${appleTeamId}.${APP_ID}`],
      components: [{ '/': '/open/*' }],
    };
    return { applinks: { details: appleTeamId ? [app] : [] } };
  }

  @Get('.well-known/assetlinks.json')
  androidAssociation() {
    const fingerprints = this.settings.androidCertSha256
      ?.toUpperCase()
      .match(/[^\s,]+/g);
    const statement = {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: fingerprints,
      },
    };
    return fingerprints ? [statement] : [];
  }
}
