import { ads } from './ads';
import { common } from './common';
import { editor } from './editor';
import { errors } from './errors';
import { guide } from './guide';
import { notes } from './notes';
import { settings } from './settings';
import { templates } from './templates';

export const en = { ads, common, editor, errors, guide, notes, settings, templates };
