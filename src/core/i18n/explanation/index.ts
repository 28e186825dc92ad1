import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { ja } from './ja';
import { ko } from './ko';
import { zh } from './zh';

export const EXPLANATION_LOCALES = { ja, en, zh, ko, fr, de, es };
