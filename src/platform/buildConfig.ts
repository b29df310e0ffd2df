import Constants from 'expo-constants';
import * as v from 'valibot';

/** The `extra` object of app.config.ts. */
const BuildConfigSchema = v.object({
  backendUrl: v.optional(v.string()),
  hasMapsKey: v.optional(v.boolean(), false),
});

export function getBuildConfig(): { backendUrl: string | null; hasMapsKey: boolean } {
  const { backendUrl, hasMapsKey } = v.parse(BuildConfigSchema, Constants.expoConfig?.extra ?? {});
  return { backendUrl: backendUrl ?? null, hasMapsKey };
}
