import { Controller, Get, Inject } from '@nestjs/common';

import { ApiException } from '../../common/api-exception';
import { CONFIG, type Config } from '../../config/config';
import { Access } from '../access/access.decorators';

/** The files with which iOS and Android confirm that the app may use this domain's passkeys. */
@Controller('.well-known')
@Access('public')
export class AppAssociationsController {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  @Get('apple-app-site-association')
  getAppleAssociation(): object {
    const { IOS_TEAM_ID, IOS_BUNDLE_ID } = this.config;
    if (!IOS_TEAM_ID || !IOS_BUNDLE_ID) {
      throw new ApiException('not_found', 'IOS_TEAM_ID or IOS_BUNDLE_ID is not set');
    }
    return { webcredentials: { apps: [`${IOS_TEAM_ID}.${IOS_BUNDLE_ID}`] } };
  }

  @Get('assetlinks.json')
  getAndroidAssetLinks(): object[] {
    const { ANDROID_PACKAGE_NAME, ANDROID_CERT_FINGERPRINTS } = this.config;
    if (!ANDROID_PACKAGE_NAME || ANDROID_CERT_FINGERPRINTS.length === 0) {
      throw new ApiException(
        'not_found',
        'ANDROID_PACKAGE_NAME or ANDROID_CERT_FINGERPRINTS is not set',
      );
    }
    return [
      {
        relation: [
          'delegate_permission/common.get_login_creds',
          'delegate_permission/common.handle_all_urls',
        ],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE_NAME,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
        },
      },
    ];
  }
}
