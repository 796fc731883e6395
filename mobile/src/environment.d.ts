// Expo writes these build settings into the bundle, so they must never hold a secret.
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    [name: string]: string | undefined;
  }
}
