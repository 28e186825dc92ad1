import type { DictionaryStatistics } from '../../../engine/dictionary/packed-format';

export const dictionaryStatistics: DictionaryStatistics = require('../../../../build/dictionary/statistics.json');
