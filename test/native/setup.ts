import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-file-system', () => jest.requireActual('./mocks/expo-file-system'));
jest.mock('expo-sqlite', () => jest.requireActual('./mocks/expo-sqlite'));
jest.mock('expo-media-library', () => jest.requireActual('./mocks/expo-media-library'));
jest.mock('expo-crypto', () => jest.requireActual('./mocks/expo-crypto'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./mocks/expo-image-manipulator'));
jest.mock('react-native-view-shot', () => jest.requireActual('./mocks/react-native-view-shot'));
