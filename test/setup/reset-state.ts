import AsyncStorage from "@react-native-async-storage/async-storage";

afterEach(async () => {
  jest.useRealTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
});
