import { memo } from 'react';

import { createLotusDrawing } from './drawings/lotusDrawing';
import { VectorDrawing } from './VectorDrawing';

/** The deity's emblem inside a ring of lotus petals. Without `deityId` it is the app mark. */
export const LotusMedallion = memo(function LotusMedallion({ deityId, size }) {
  return <VectorDrawing drawing={createLotusDrawing(deityId, size)} style={{ width: size, height: size }} />;
});
