import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp, SAMPLE_IDS } from '../../../test/app';

jest.mock('../../features/exports/export-screen', () => {
  throw new Error('The chunk was removed by a deployment');
});

test('"Try again" reloads the page when the screen still fails to load', async () => {
  const { services } = await renderApp(`/stories/${SAMPLE_IDS.story}/export`);
  const reloadIfReachable = jest.spyOn(services.instance, 'reloadIfReachable');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  expect(reloadIfReachable).not.toHaveBeenCalled();
  await userEvent.press(retryButton);
  await waitFor(() => expect(reloadIfReachable).toHaveBeenCalledTimes(1));
});
