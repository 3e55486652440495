import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import type { Visit } from '../../../types/api';
import { pressButton } from '../../support/interactions';
import { buildUser } from '../../support/records/users';
import { buildVisit, buildVisitPage } from '../../support/records/visits';
import { fakeApi, renderApp } from '../../support/renderApp';

async function openVisits(fields: Partial<Visit> = {}) {
  fakeApi.setResponse('get', '/visits', buildVisitPage(buildVisit(fields)));
  await renderApp({ path: 'visits', user: buildUser() });
  await screen.findByText('Sunlit 2 BHK with balcony');
}

it('has no call button before a guide is assigned', async () => {
  await openVisits();

  expect(screen.queryByRole('button', { name: /Call/ })).toBeNull();
});

it("dials a scheduled visit's guide", async () => {
  await openVisits({
    status: 'scheduled',
    guide: { id: 'guide-1', firstName: 'Suresh', phone: '+919123456790' },
  });

  await pressButton('Call Suresh');

  expect(openURL).toHaveBeenCalledWith('tel:+919123456790');
});

it('cancels a visit after confirmation', async () => {
  fakeApi.setResponse('post', '/visits/{id}/cancel', buildVisit({ status: 'cancelled' }));
  await openVisits();

  await pressButton('Cancel');
  await pressButton('Cancel visit');

  expect(await screen.findByText('Visit cancelled')).toBeOnTheScreen();
});

it('explains why a visit that starts soon cannot be changed', async () => {
  await openVisits({ canChange: false });

  expect(screen.getByText('Changes close 2 hours before a visit.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reschedule' })).toBeNull();
});

it('shows why a visit was cancelled', async () => {
  await openVisits({
    status: 'cancelled',
    isActive: false,
    cancelReason: 'This home has been rented out.',
  });

  expect(screen.getByText('This home has been rented out.')).toBeOnTheScreen();
});
