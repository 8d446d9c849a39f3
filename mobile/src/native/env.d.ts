/** Build settings, inlined from mobile/.env by react-native-dotenv. */
declare module '@env' {
  export const API_BASE_URL: string | undefined;
  export const MAPBOX_PUBLIC_TOKEN: string | undefined;
}
