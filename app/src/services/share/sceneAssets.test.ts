import axios, { AxiosError } from 'axios';
import { loadCover } from './sceneAssets';

const { apiUrl } = JSON.parse(process.env.COMPONENT_TEST_SERVER);
const UNKNOWN_COVER_URL = `${apiUrl}/media/${'0'.repeat(64)}.jpg`;

test('a cover that the server does not have is treated as missing', async () => {
  expect(await loadCover(UNKNOWN_COVER_URL)).toBeNull();
});

test('a network failure is not treated as a missing cover', async () => {
  jest.spyOn(axios, 'get').mockRejectedValueOnce(new AxiosError('Network Error', AxiosError.ERR_NETWORK));

  await expect(loadCover(UNKNOWN_COVER_URL)).rejects.toThrow('Network Error');
});
