import { findAnchor, getAnchorOffset } from './scrollAnchor';

test('a position keeps its point in the verse when the verses grow', () => {
  const anchor = findAnchor([300, 100, 100], 450);
  expect(getAnchorOffset([300, 200, 200], anchor)).toBe(600);
});

test('an overscroll above the page is its top', () => {
  expect(findAnchor([300, 100], -40)).toEqual({ blockIndex: 0, fraction: 0 });
});

test('before any measurement the offset is 0', () => {
  expect(getAnchorOffset([], findAnchor([], 120))).toBe(0);
});
