import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

const STORAGE_KEY = "rampside.deviceId";

/** The server ties a sign-in code and its quota to this id, so it outlives sign-outs. */
export async function getDeviceId(): Promise<string> {
  const storedId = await AsyncStorage.getItem(STORAGE_KEY);
  if (storedId !== null) {
    return storedId;
  }

  const deviceId = randomUUID();
  await AsyncStorage.setItem(STORAGE_KEY, deviceId);
  return deviceId;
}
