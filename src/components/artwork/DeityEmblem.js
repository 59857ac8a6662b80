import { memo } from 'react';

import { createEmblemDrawing } from './drawings/emblemDrawing';
import { VectorDrawing } from './VectorDrawing';

/** A round medallion with the deity's color and gold emblem. An unknown or missing `deityId` gives the diya. */
export const DeityEmblem = memo(function DeityEmblem({ deityId, size }) {
  return <VectorDrawing drawing={createEmblemDrawing(deityId, size)} style={{ width: size, height: size }} />;
});
