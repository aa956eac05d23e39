/** Every method is a Jest mock that reports success. Override one with `mockResolvedValue`. */
export function createMockDeviceAdapters() {
  const createPermissionMethods = () => ({
    getPermission: jest.fn(async () => "granted"),
    requestPermission: jest.fn(async () => "granted"),
  });
  const createAsyncMock = () => jest.fn(async () => undefined);

  return {
    tokenStorage: {
      readToken: jest.fn(async () => null),
      writeToken: createAsyncMock(),
      deleteToken: createAsyncMock(),
    },
    connectivity: {
      checkIsOnline: jest.fn(async () => true),
      subscribeToChanges: jest.fn(() => jest.fn()),
    },
    location: {
      ...createPermissionMethods(),
      defineTask: jest.fn(),
      startTracking: createAsyncMock(),
      stopTracking: createAsyncMock(),
    },
    notifications: {
      ...createPermissionMethods(),
      getPushToken: jest.fn(async () => ({
        token: "push-token",
        platform: "ios",
      })),
      subscribeToTaps: jest.fn(() => jest.fn()),
    },
    photos: {
      pickPhotos: jest.fn(async () => ({
        status: "picked",
        fileNames: ["photo.jpg"],
      })),
      recoverPhotos: jest.fn(async () => []),
      getPhotoUri: jest.fn((fileName) => `file:///photos/${fileName}`),
      createUploadPart: jest.fn(async (fileName) => ({
        uri: `file:///photos/${fileName}`,
        name: fileName,
        type: "image/jpeg",
      })),
      prefetchPhoto: createAsyncMock(),
      deletePhoto: jest.fn(),
      deleteAllPhotos: createAsyncMock(),
    },
    fileSharing: { shareFile: createAsyncMock() },
    externalApps: {
      openSettings: createAsyncMock(),
      openWebPage: createAsyncMock(),
      openDirections: createAsyncMock(),
      startCall: createAsyncMock(),
      composeEmail: createAsyncMock(),
    },
    crashReporter: { reportError: jest.fn() },
    TrackingMap: null,
    DateTimePicker: jest.fn(() => null),
  };
}
