import { API_PREFIX, mapApi } from '@storytelling/domain';
import { expect, test } from 'vitest';
import { getGazetteerTemplate } from '../../../test';
import { startServerForFile } from '../../../test/server-for-file';
import { loadDatasets } from '../../datasets';
import { basemapDataset } from './dataset';
import { listMapOrigins } from './style-urls';

const MAP_STYLE_URL = 'https://maps.example.test/streets.json';
const CHICAGO_TILE = '5/8/11';

const server = await startServerForFile({
  templateName: await getGazetteerTemplate(),
  settings: { MAP_STYLE_URL },
});
const fetchMapFile = (path) => fetch(`${server.url}${API_PREFIX}/map/${path}`);
const readMapFile = async (path) => (await fetchMapFile(path)).text();

test('MAP_STYLE_URL replaces OpenFreeMap in both styles and in the CSP', async () => {
  expect(await server.call(mapApi.getMapStyles, {})).toEqual({
    styleUrls: { light: MAP_STYLE_URL, dark: MAP_STYLE_URL },
  });
  const policy = (await fetch(server.url)).headers.get('content-security-policy');
  expect(policy).toMatch(/connect-src [^;]*https:\/\/maps\.example\.test/);
  expect(policy).not.toContain('openfreemap');
});

test('the default origin is OpenFreeMap, and the bundled map needs none', () => {
  expect(listMapOrigins({})).toEqual(['https://tiles.openfreemap.org']);
  expect(listMapOrigins({ MAP_STYLE_URL: 'bundled' })).toEqual([]);
});

test('the basemap has borders, glyphs, and more town names at a higher zoom', async () => {
  expect(await readMapFile(`shapes/${CHICAGO_TILE}`)).toMatch(
    /land.*lakes.*countryBorders.*regionBorders/s,
  );
  expect((await readMapFile('glyphs/Noto%20Sans%20Regular/0-255')).length).toBeGreaterThan(10_000);
  const labels = await readMapFile(`labels/${CHICAGO_TILE}`);
  expect(labels).toContain('Chicago');
  expect(labels).toContain('importance');
  expect(labels).not.toContain('Oak Park');
  expect(await readMapFile('labels/9/131/190')).toContain('Oak Park');
  expect(await readMapFile('labels/10/262/380')).toContain('Oak Park');
});

test.each(['shapes/6/0/0', 'labels/2/4/0', 'labels/2/-1/0', 'glyphs/Noto/1-2'])(
  '%s is not found',
  async (path) => {
    expect((await fetchMapFile(path)).status).toBe(404);
  },
);

test('instances that start together replace an outdated dataset', async () => {
  await server.database.pool.query(`TRUNCATE basemap.shape_tile; COMMENT ON SCHEMA basemap IS '0'`);
  expect(await readMapFile(`shapes/${CHICAGO_TILE}`)).toBe('');
  await Promise.all([1, 2].map(() => loadDatasets(server.services, [basemapDataset])));
  expect(await readMapFile(`shapes/${CHICAGO_TILE}`)).toContain('land');
});
