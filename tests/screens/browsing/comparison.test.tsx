import { screen } from '@testing-library/react-native';
import { buildListingSummary } from '../../support/records/listings';
import { buildUser } from '../../support/records/users';
import { fakeApi, renderApp } from '../../support/renderApp';
import { buildPage } from '../../support/responses';

it('says how many of the chosen homes are no longer listed', async () => {
  const home = {
    ...buildListingSummary({ id: 'first' }),
    areaSqft: null,
    bathroomCount: null,
    floor: null,
    amenities: [],
    moveInTotalPaise: 80_000_00,
  };
  fakeApi.setResponse('get', '/comparison', buildPage([home]));

  await renderApp({ path: 'compare/first,second,third', user: buildUser() });

  expect(await screen.findByText('Not listed now: 2 homes that you chose.')).toBeOnTheScreen();
});
