import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import type { Visit } from '../../../types/api';
import { pressButton } from '../../support/interactions';
import { buildUser } from '../../support/records/users';
import { buildVisit } from '../../support/records/visits';
import { fakeApi, renderApp } from '../../support/renderApp';

const STAFF_USER = buildUser({ roles: ['tenant', 'owner', 'guide', 'admin'] });

async function openVisit(fields: Partial<Visit>) {
  const location = { address: '302, Kaveri Residency', lat: 12.9116, lng: 77.6474 };
  fakeApi.setResponse(
    'get',
    '/visits/{id}',
    buildVisit({ role: 'guide', status: 'scheduled', canChange: false, location, ...fields })
  );
  await renderApp({ path: 'visits/visit-1', user: STAFF_USER });
  await screen.findByText('Saturday, 9 January 2027');
}

it("opens the route to the home in the phone's maps app", async () => {
  await openVisit({ canSetMeetingPoint: true });

  await pressButton('Open in Maps');

  expect(openURL).toHaveBeenCalledWith('https://maps.apple.com/?daddr=12.9116,77.6474');
});

it('tells the guide when a visit can be marked', async () => {
  await openVisit({});

  expect(screen.getByText('Mark after 12:00 PM')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Completed' })).toBeDisabled();
});

it('marks a no-show after confirmation', async () => {
  fakeApi.setResponse('post', '/visits/{id}/outcome', buildVisit({ status: 'no_show' }));
  await openVisit({ isActive: false, canMarkOutcome: true });

  await pressButton('No-show');
  await pressButton('Mark no-show');

  await screen.findByText('Marked as no-show');
  expect(fakeApi.getRequests('post', '/visits/visit-1/outcome')).toMatchObject([
    { body: { outcome: 'no_show' } },
  ]);
});

it('offers the owner no action on a visit', async () => {
  await openVisit({ role: 'owner' });

  expect(
    screen.queryByRole('button', { name: /Cancel|Completed|Assign|meeting point/ })
  ).toBeNull();
});

it("saves a day's edited templates for every day", async () => {
  const schedule = {
    templates: [{ weekday: 1, startHour: 9, capacity: 1 }],
    firstStartHour: 9,
    lastStartHour: 10,
    maxCapacity: 200,
  };
  fakeApi.setResponse('get', '/admin/cities/{id}/slot-templates', schedule);
  fakeApi.setResponse('put', '/admin/cities/{id}/slot-templates', schedule);
  await renderApp({ path: 'admin/slots?cityId=city-1', user: STAFF_USER });

  await pressButton('Fewer visits at 9:00 AM');
  await pressButton('More visits at 10:00 AM');
  await pressButton('Copy to all days');
  await pressButton('Save slots');

  await screen.findByText('Slots updated');
  expect(fakeApi.getRequests('put', '/admin/cities/city-1/slot-templates')[0]?.body).toEqual({
    templates: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, startHour: 10, capacity: 1 })),
  });
});
