// An anchor, `{ blockIndex, fraction }`, is a point in a column of blocks that stays valid when their heights change.

export function findAnchor(heights, offset) {
  let blockIndex = 0;
  let remainingOffset = Math.max(0, offset);
  while (blockIndex < heights.length - 1 && remainingOffset >= heights[blockIndex]) {
    remainingOffset -= heights[blockIndex++];
  }
  return { blockIndex, fraction: remainingOffset / heights[blockIndex] || 0 };
}

export function getAnchorOffset(heights, { blockIndex, fraction }) {
  const blockOffset = heights.slice(0, blockIndex).reduce((sum, height) => sum + height, 0);
  return blockOffset + fraction * (heights[blockIndex] ?? 0);
}
