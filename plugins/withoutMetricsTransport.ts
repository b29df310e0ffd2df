import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const DISCOVERY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
const UPLOAD_BACKEND = 'backend:com.google.android.datatransport.cct.CctBackendFactory';

function removeUploadBackend(manifest: AndroidManifest): AndroidManifest {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const discoveryService = {
    $: { 'android:name': DISCOVERY_SERVICE, 'android:exported': 'false' as const },
    'meta-data': [{ $: { 'android:name': UPLOAD_BACKEND, 'tools:node': 'remove' } }],
  };
  application.service = [
    ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== DISCOVERY_SERVICE),
    discoveryService,
  ];
  return AndroidConfig.Manifest.ensureToolsAvailable(manifest);
}

/**
 * ML Kit uploads usage metrics through Google's data transport, which drops events when it has no
 * backend. Remove this plugin when ML Kit offers an opt-out (googlesamples/mlkit#593).
 */
export const withoutMetricsTransport: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => ({
    ...manifestConfig,
    modResults: removeUploadBackend(manifestConfig.modResults),
  }));
