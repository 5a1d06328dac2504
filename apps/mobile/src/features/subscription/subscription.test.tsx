import { DAY_MS, toTimestamp } from '@storytelling/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { pressButton, renderApp } from '../../../test/app';
import { createSampleFetch } from '../../../test/app/sample-server';
import { fakeStore } from '../../../test/device/fake-iap';

const entitlement = {
  activeUntil: null,
  subscription: null,
  stores: ['appStore', 'googlePlay'],
  productIds: ['yearly', 'monthly'],
  termsUrl: 'https://example.test/terms',
  privacyUrl: 'https://example.test/privacy',
};

/** The server offers plans, and does not answer a submitted purchase. */
function renderPaywall(entitlementFields = {}) {
  const fetchSample = createSampleFetch('owner', {});
  const fetch = async (url) =>
    url.endsWith('/entitlement')
      ? { status: 200, text: async () => JSON.stringify({ ...entitlement, ...entitlementFields }) }
      : fetchSample(url);
  return renderApp('/paywall', { services: { fetch } });
}

beforeEach(() => fakeStore.resetState());

test("the paywall states the chosen plan's renewal terms and links to the legal pages", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderPaywall();
  fireEvent.press(await screen.findByRole('radio', { name: 'Monthly, 4,99 € a month' }));
  expect(screen.getByText(/4,99 € a month.*renews automatically/)).toHaveTextContent(
    Platform.OS === 'ios' ? /Apple Account.*24 hours/ : /Google Play/,
  );
  for (const name of ['Terms of use', 'Privacy policy'])
    await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  expect(openUrl.mock.calls).toEqual([[entitlement.termsUrl], [entitlement.privacyUrl]]);
});

test('no second subscription is offered while one awaits a payment', async () => {
  await renderPaywall({ suspendedStore: Platform.OS === 'ios' ? 'appStore' : 'googlePlay' });
  await screen.findByRole('button', { name: 'Manage subscription' });
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test.each([
  ['pending', /waiting for your payment/],
  ['service-error', /The store couldn't/],
  ['purchased', /Don't pay again/],
])('a %s result without access is explained', async (result, expected) => {
  fakeStore.nextResult = result;
  await renderPaywall();
  await pressButton('Subscribe');
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('plans load on a retry after the store was unavailable', async () => {
  fakeStore.isAvailable = false;
  await renderPaywall();
  await screen.findByText(/The store couldn't/);
  fakeStore.isAvailable = true;
  await pressButton('Try again');
  expect(await screen.findByRole('radio', { name: /Yearly/ })).toBeChecked();
});

test.each([
  ['owner', 6, false],
  ['owner', 5, true],
  ['viewer', 5, false],
] as const)('the trial notice for a %s with %i days left: %s', async (role, daysLeft, expected) => {
  const trialStartedAt = toTimestamp(Date.now() - (30 - daysLeft) * DAY_MS);
  await renderApp('/', { role, user: { trialStartedAt } });
  await screen.findByText('Rosa Alvarez');
  expect(screen.queryByText(new RegExp(`${daysLeft} days left`)) !== null).toBe(expected);
});

test("the trial notice follows a server clock that is ahead of the device's", async () => {
  const fetchSample = createSampleFetch('owner', {});
  let clockOffsetMs = 27 * DAY_MS;
  const fetch = async (url) => {
    const body = JSON.parse(await (await fetchSample(url)).text());
    if (body.serverTime) body.serverTime = toTimestamp(Date.now() + clockOffsetMs);
    return { status: 200, text: async () => JSON.stringify(body) };
  };
  const { account } = await renderApp('/', { services: { fetch } });
  await screen.findByText(/3 days left/);
  clockOffsetMs = 31 * DAY_MS;
  await act(() => account.synchronize());
  expect(screen.queryByText(/days left/)).toBeNull();
});
