export interface DevSettings {
  apiUrl: string;
  /** The test logins are shown only when this is set. */
  codeRelayUrl?: string;
}

/** Browser automation defines the `devSettings` global, so that one web export serves any stack. */
export function readDevSettings(): DevSettings {
  const { devSettings } = globalThis as { devSettings?: DevSettings };
  if (devSettings) return devSettings;
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Start the app with `npm run dev`.');
  return { apiUrl, codeRelayUrl: process.env.EXPO_PUBLIC_CODE_RELAY_URL };
}
