import { render, screen } from '@testing-library/react-native';
import { Picture } from './picture';

test.each([
  ['cover', 0, { left: '50%', top: '10%' }],
  ['cover', 90, { left: '10%', top: '50%' }],
  ['cover', 180, { left: '50%', top: '90%' }],
  ['cover', 270, { left: '90%', top: '50%' }],
  ['contain', 0, { left: '50%', top: '50%' }],
])('fit "%s" at %i degrees keeps the top of the photo visible', (fit, degrees, expected) => {
  render(
    <Picture
      uri="file:///a.jpg"
      label="Rosa"
      recyclingKey="a"
      fit={fit}
      rotationDegrees={degrees}
    />,
  );
  expect(screen.getByLabelText('Rosa')).toHaveProp('contentPosition', expected);
});
