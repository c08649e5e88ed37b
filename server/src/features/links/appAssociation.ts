/** The apps that may open /links directly. A platform without its values is not associated. */
export interface AppIdentifiers {
  appleTeamId?: string;
  appleBundleId?: string;
  androidPackageName?: string;
  androidCertFingerprints?: string[];
}

export function createAppleAppSiteAssociation(identifiers: AppIdentifiers): object {
  const { appleTeamId, appleBundleId } = identifiers;
  if (!appleTeamId || !appleBundleId) return { applinks: { details: [] } };
  const appIDs = [`${appleTeamId}.${appleBundleId}`];
  return { applinks: { details: [{ appIDs, components: [{ '/': '/links/*' }] }] } };
}

export function createAndroidAssetLinks(identifiers: AppIdentifiers): object[] {
  if (!identifiers.androidPackageName) return [];
  const target = {
    namespace: 'android_app',
    package_name: identifiers.androidPackageName,
    sha256_cert_fingerprints: identifiers.androidCertFingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}
