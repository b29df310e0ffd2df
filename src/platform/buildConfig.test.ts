import Constants from 'expo-constants';
import { getBuildConfig } from './buildConfig';

jest.mock('expo-constants', () => ({ expoConfig: null }));

function setExtra(extra: object) {
  Object.assign(Constants, { expoConfig: { extra } });
}

test('the settings of the build are read beside those of its plugins', () => {
  setExtra({ backendUrl: 'https://backend.example', hasMapsKey: true, router: {}, eas: {} });

  expect(getBuildConfig()).toEqual({ backendUrl: 'https://backend.example', hasMapsKey: true });
});

test('a build without settings has no backend and no maps key', () => {
  setExtra({});

  expect(getBuildConfig()).toEqual({ backendUrl: null, hasMapsKey: false });
});
