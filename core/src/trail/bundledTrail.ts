import type { Trail } from '../api/trail';
import bundledLine from './bundledLine.json';

/** The line that ships in the app; `npm run trail:bundle` replaces it. */
export const BUNDLED_TRAIL: Trail = bundledLine;
