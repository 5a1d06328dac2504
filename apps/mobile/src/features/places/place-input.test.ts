import { createStoryPlaceSearch, parseCoordinates } from './local-suggestions';
import { buildPlaceChange } from './place-change';
import { createPinInput, createPlaceInput, movePin } from './place-input';

const place = {
  id: 'place',
  authorId: 'marco',
  createdAt: '2027-01-01T00:00:00Z',
  label: "Grandma's house",
  address: 'Calle Hidalgo 45, Tonalá, Mexico',
  lat: 20.62,
  lng: -103.23,
};
const initialValue = createPlaceInput(place);

function createView({ userId = 'marco', itemCount = 1 } = {}) {
  const memories = Array.from({ length: itemCount }, (_value, index) => [
    index,
    { placeId: place.id },
  ]);
  return {
    actor: { userId, role: 'contributor' },
    tables: { place: new Map([[place.id, place]]), memory: new Map(memories), event: new Map() },
  };
}

describe('buildPlaceChange', () => {
  const movedValue = { ...initialValue, lat: 20.63 };

  test('keeps an unchanged place without a mutation, whoever wrote it', () => {
    expect(buildPlaceChange(createView({ userId: 'lucia' }), initialValue, initialValue)).toEqual({
      placeId: place.id,
      mutations: [],
    });
  });

  test("updates only the changed fields of the user's own place", () => {
    expect(buildPlaceChange(createView(), initialValue, movedValue).mutations).toEqual([
      {
        entity: 'place',
        entityId: place.id,
        operation: 'update',
        fields: { lat: 20.63, lng: -103.23 },
      },
    ]);
  });

  test.each([
    ['the user may not edit it', { userId: 'lucia' }],
    ['another item shares it', { itemCount: 2 }],
  ])('creates a new place if %s', (_reason, options) => {
    const { placeId, mutations } = buildPlaceChange(createView(options), initialValue, movedValue);
    expect(placeId).not.toBe(place.id);
    expect(mutations).toMatchObject([
      { entityId: placeId, operation: 'create', fields: { label: place.label, lat: 20.63 } },
    ]);
  });

  test('labels a bare pin with its coordinates, and refuses a label over the limit', () => {
    const pin = createPinInput({ latitude: 1.5, longitude: -2 });
    expect(buildPlaceChange(createView(), null, pin).mutations[0].fields.label).toBe(
      '1.5000, -2.0000',
    );
    expect(buildPlaceChange(createView(), null, { ...pin, label: 'a'.repeat(201) })).toBeNull();
  });
});

describe('movePin', () => {
  const nearby = { latitude: 20.63, longitude: -103.24 };
  const distant = { latitude: 41.85, longitude: -87.65 };

  test('keeps the address of a pin that moves nearby or was approximate', () => {
    expect(movePin(initialValue, nearby)).toMatchObject({ address: place.address, lat: 20.63 });
    expect(movePin({ ...initialValue, isApproximate: true }, distant)).toMatchObject({
      address: place.address,
      isApproximate: false,
    });
  });

  test("drops the address and a suggested label far away, but not the user's label", () => {
    expect(movePin(initialValue, distant)).toMatchObject({ address: null, label: place.label });
    expect(movePin({ ...initialValue, label: 'Calle Hidalgo 45' }, distant).label).toBe('');
  });
});

test.each([
  ['41.88, -87.63', [41.88, -87.63]],
  ['33.87° S, 151.21° E', [-33.87, 151.21]],
  ['(19.43 N 99.13 O)', [19.43, -99.13]],
  ['91.0, 10.0', null],
  ['12 Elm St', null],
])('the coordinates in %j are %j', (text, expected) => {
  const actual = parseCoordinates(text);
  expect(actual && [actual.lat, actual.lng]).toEqual(expected);
});

test("the story's places are found by the start of a word, without accents", () => {
  const searchStoryPlaces = createStoryPlaceSearch([place, { ...place, id: 'copy' }]);
  expect(searchStoryPlaces('TONALA')).toMatchObject([{ placeId: null, label: place.label }]);
  expect(searchStoryPlaces('nala')).toEqual([]);
});
