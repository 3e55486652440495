import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakePushService } from '../../../dev/push.fake';
import type { VisitAvailability } from '../../../types/api';
import { pressButton } from '../../support/interactions';
import { buildUser } from '../../support/records/users';
import { buildVisit, buildVisitAvailability } from '../../support/records/visits';
import { fakeApi, goOffline, renderApp } from '../../support/renderApp';
import { stallResponse } from '../../support/responses';

async function openBooking(fields: Partial<VisitAvailability> = {}, query = '') {
  fakeApi.setResponse('get', '/properties/{id}/slots', buildVisitAvailability(fields));
  fakeApi.setResponse('post', '/visits', stallResponse);
  return renderApp({ path: `homes/property-1/visit${query}`, user: buildUser() });
}

it('books the earliest slot with one tap', async () => {
  await openBooking();

  await pressButton('Confirm visit');

  await waitFor(() =>
    expect(fakeApi.getRequests('post', '/visits')).toMatchObject([
      { body: { propertyId: 'property-1', slotId: 'slot-1' } },
    ])
  );
});

it('asks for push permission once after a visit is booked', async () => {
  const push = { ...createFakePushService(), register: jest.fn(async () => null) };
  fakeApi.setResponse('get', '/properties/{id}/slots', buildVisitAvailability());
  fakeApi.setResponse('post', '/visits', buildVisit());
  await renderApp({ path: 'homes/property-1/visit', user: buildUser(), adapters: { push } });

  await pressButton('Confirm visit');
  await screen.findByRole('heading', { name: 'My visits' });

  expect(push.register).toHaveBeenCalledTimes(1);
});

it('confirms no other time after the chosen slot is taken', async () => {
  await openBooking();
  await screen.findByRole('button', { name: 'Confirm visit' });
  const days = buildVisitAvailability().days.slice(2);
  fakeApi.setResponse('get', '/properties/{id}/slots', buildVisitAvailability({ days }));
  fakeApi.setError('post', '/visits', 409, { code: 'slot_full', message: 'This time is taken.' });

  await pressButton('Confirm visit');

  expect(await screen.findByText('No time yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm visit' })).toBeDisabled();
});

it('shows an existing visit instead of the slots', async () => {
  await openBooking({ activeVisit: buildVisit() });

  expect(await screen.findByText('You have a visit booked for this home.')).toBeOnTheScreen();
  expect(screen.queryByText('Pick a day')).toBeNull();
});

it('reschedules to the first slot of the chosen day', async () => {
  fakeApi.setResponse('post', '/visits/{id}/reschedule', stallResponse);
  await openBooking({ activeVisit: buildVisit() }, '?visitId=visit-1');

  await userEvent.press(await screen.findByRole('radio', { name: 'Sunday, 10 January, 1 slot' }));
  await pressButton('Confirm new time');

  await waitFor(() =>
    expect(fakeApi.getRequests('post', '/visits/visit-1/reschedule')).toMatchObject([
      { body: { slotId: 'slot-3' } },
    ])
  );
});

it('explains the visit limit before a slot is chosen', async () => {
  await openBooking({ refusal: { code: 'visit_limit_reached', message: 'You have 5 visits.' } });

  expect(await screen.findByText('You have 5 visits.')).toBeOnTheScreen();
});

it('disables confirmation while offline', async () => {
  await openBooking();
  await screen.findByText('Pick a day');

  goOffline();

  expect(screen.getByRole('button', { name: 'Confirm visit' })).toBeDisabled();
});
