function readApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error("EXPO_PUBLIC_API_URL is not set");
  }

  return apiUrl.replace(/\/+$/, "");
}

export const API_URL = readApiUrl();
