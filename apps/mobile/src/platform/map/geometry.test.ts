import { fitCamera, toPosition } from './geometry';

const SIZE = { width: 256, height: 512 };

test('a single position is centered at the maximum zoom', () => {
  expect(fitCamera([{ latitude: 40, longitude: -90 }], SIZE, 9)).toEqual({
    center: { latitude: expect.closeTo(40), longitude: -90 },
    zoom: 9,
  });
});

test('positions on both sides of the antimeridian are fitted across it', () => {
  const positions = [160, -155].map((longitude) => ({ latitude: 0, longitude }));
  expect(fitCamera(positions, SIZE, 9)).toEqual({
    center: { latitude: 0, longitude: -177.5 },
    zoom: 2,
  });
});

test('a press on a repeated copy of the world has a valid longitude', () => {
  expect(toPosition([-450, 10])).toEqual({ latitude: 10, longitude: -90 });
});
