import { createFakePushService } from '../../dev/push.fake';
import { requestPushPermissionOnce } from '../../services/push';

it('does not ask for permission again after a refusal', async () => {
  const push = { ...createFakePushService(), register: jest.fn(async () => null) };
  await requestPushPermissionOnce(push);

  await requestPushPermissionOnce(push);

  expect(push.register).toHaveBeenCalledTimes(1);
});
