/** The association files that let iOS and Android open /share/ URLs in the installed app. */
export function registerAppLinkRoutes(app, { config }) {
  app.get('/.well-known/apple-app-site-association', (request, response) => {
    const detail = { appIDs: [config.appleAppId], components: [{ '/': '/share/*' }] };
    response.json({ applinks: { details: config.appleAppId ? [detail] : [] } });
  });

  app.get('/.well-known/assetlinks.json', (request, response) => {
    const statement = {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: config.androidPackageName,
        sha256_cert_fingerprints: config.androidCertFingerprints,
      },
    };
    response.json(config.androidCertFingerprints ? [statement] : []);
  });
}
