jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...jest.requireActual("@gorhom/bottom-sheet/mock") }));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-audio", () => jest.requireActual("./fakeExpoAudio"));
jest.mock("expo-camera", () => jest.requireActual("./fakeExpoCamera"));
jest.mock("expo-image-manipulator", () => jest.requireActual("./fakeExpoImageManipulator"));
jest.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock("expo-font", () => ({ loadAsync: async () => {} }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock("expo-keep-awake", () => ({
  useKeepAwake: jest.fn(),
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("react-native-reanimated", () => jest.requireMock("react-native-reanimated/mock"));
// The library's mock, which expo-router's test helpers also install, lacks this hook.
jest.mock("react-native-reanimated/mock", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
