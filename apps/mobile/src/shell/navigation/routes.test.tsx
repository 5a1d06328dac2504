import { setImmediate } from 'node:timers/promises';
import { MEMORY_TYPES } from '@storytelling/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp, routeContext, SAMPLE_IDS } from '../../../test/app';

const PARAMETER_VALUES = {
  storyId: SAMPLE_IDS.story,
  eventId: SAMPLE_IDS.event,
  albumId: SAMPLE_IDS.album,
  scheduleId: SAMPLE_IDS.schedule,
  code: 'ABCD2345',
  token: 'sample',
};
const FALLBACK_TITLES =
  /^(Loading|No connection|Page not found|Story not found|This item was removed|Something went wrong)$/;

function listMemoryTypes(route) {
  if (route.endsWith('/viewer')) return ['photo', 'document'];
  return route.includes('/memories/') ? MEMORY_TYPES : [''];
}

/** Lists a case for each route file, and for each memory type where the screen depends on it. */
function listRouteCases() {
  return routeContext
    .keys()
    .filter((file) => !/\/[_+]/.test(file))
    .map((file) => file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
    .flatMap((route) => listMemoryTypes(route).map((type) => [route, type]));
}

test.each(listRouteCases())('renders %s %s', async (route, type) => {
  const values = { ...PARAMETER_VALUES, memoryId: SAMPLE_IDS[type] };
  const pathname = route.replace(/\[(\w+)\]/g, (_match, name) => {
    expect(values).toHaveProperty(name);
    return values[name];
  });
  await renderApp(type ? `${pathname}?type=${type}` : pathname, {
    user: route === '/sign-in' ? null : {},
  });

  await waitFor(() => {
    expect(screen.getAllByRole('heading')).not.toHaveLength(0);
    expect(screen.queryByRole('heading', { name: FALLBACK_TITLES })).not.toBeOnTheScreen();
  });
  // Permission statuses arrive one turn of the event loop later.
  await act(() => setImmediate());
});

test.each([
  ['/missing', 'Page not found'],
  ['/stories/malformed/edit', 'Story not found'],
])('%s shows "%s"', async (location, title) => {
  await renderApp(location);
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});
