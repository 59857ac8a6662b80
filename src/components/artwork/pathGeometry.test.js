import { createSymmetricPath, mirrorPath, repeatRadially, transformPath } from './pathGeometry';

test('transformPath scales, then rotates clockwise, then translates', () => {
  expect(transformPath('M0 -1L.5 0', { scale: 2, rotation: 90, x: 10, y: 20 })).toBe('M12 20L10 21');
});

test('mirrorPath appends the reflection in the y axis', () => {
  expect(mirrorPath('M1 2L3 4')).toBe('M1 2L3 4M-1 2L-3 4');
});

test('repeatRadially spaces the copies evenly by default', () => {
  expect(repeatRadially('M0 -5', 4)).toBe('M0 -5M5 0M0 5M-5 0');
});

test('createSymmetricPath returns along the reflected half with its control points reversed', () => {
  expect(createSymmetricPath('M0 0C1 2 3 4 5 6L0 9')).toBe('M0 0C1 2 3 4 5 6L0 9L-5 6C-3 4 -1 2 0 0Z');
});
