import * as v from 'valibot';

import { LANGUAGES } from '../../engine/language';

export const languageSchema = v.picklist(LANGUAGES);
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
