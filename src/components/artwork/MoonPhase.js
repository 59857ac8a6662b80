import { memo } from 'react';

import { createMoonDrawing } from './drawings/moonDrawing';
import { VectorDrawing } from './VectorDrawing';

/** The Moon as seen from India. `elongationDegrees` is 0 at new moon and 180 at full moon. */
export const MoonPhase = memo(function MoonPhase({ elongationDegrees, size }) {
  return <VectorDrawing drawing={createMoonDrawing(elongationDegrees, size)} style={{ width: size, height: size }} />;
});
