export interface BuildSettings {
  /** Without it the app looks up no names and cannot verify a purchase. */
  backendUrl: string | undefined;
  /** Without it an Android build shows a fallback in place of each map. */
  googleMapsApiKey: string | undefined;
  applicationId: string;
  /** Only EAS builds need it. `eas init` cannot write it into a TypeScript configuration. */
  easProjectId: string | undefined;
}

/** Reads the build's environment variables. Only a development build accepts plain HTTP. */
export function readBuildSettings(env: Record<string, string | undefined>): BuildSettings {
  const backendUrl = env.BACKEND_URL || undefined;
  const allowedProtocols = env.APP_VARIANT === 'development' ? ['https:', 'http:'] : ['https:'];
  if (backendUrl && !allowedProtocols.includes(URL.parse(backendUrl)?.protocol ?? '')) {
    throw new Error(
      `BACKEND_URL "${backendUrl}" must start with https://, unless APP_VARIANT is "development".`,
    );
  }
  if (!backendUrl && env.APP_VARIANT === 'production') {
    throw new Error('BACKEND_URL is required when APP_VARIANT is "production".');
  }
  return {
    backendUrl,
    googleMapsApiKey: env.GOOGLE_MAPS_ANDROID_API_KEY || undefined,
    applicationId: env.APPLICATION_ID || 'app.locationjournal',
    easProjectId: env.EAS_PROJECT_ID || undefined,
  };
}
