import { callApi, httpClient } from '../../services/httpClient';

it('sends a request with a timeout of 15 seconds', async () => {
  const adapter = jest.fn().mockResolvedValue({ status: 200, headers: {}, data: {} });
  httpClient.defaults.adapter = adapter;

  await callApi('get', '/cities');

  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 15_000 }));
});
