import type { AcceptedPolicies } from "./generated";

function readApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error("EXPO_PUBLIC_API_URL is not set");
  }

  return apiUrl.replace(/\/+$/, "");
}

function readPolicyUrls(): AcceptedPolicies | undefined {
  const termsUrl = process.env.EXPO_PUBLIC_TERMS_URL;
  const privacyUrl = process.env.EXPO_PUBLIC_PRIVACY_URL;

  return termsUrl && privacyUrl ? { termsUrl, privacyUrl } : undefined;
}

export const API_URL = readApiUrl();

// Only a development build can lack these two: app.config.ts refuses a release build without them.
export const POLICY_URLS = readPolicyUrls();
export const SUPPORT_EMAIL = process.env.EXPO_PUBLIC_SUPPORT_EMAIL;
