import { ads } from './ads';
import { breakdown } from './breakdown';
import { common } from './common';
import { data } from './data';
import { deletedNotes } from './deletedNotes';
import { editor } from './editor';
import { errors } from './errors';
import { exampleNotes } from './exampleNotes';
import { guide } from './guide';
import { notes } from './notes';
import { settings } from './settings';
import { status } from './status';
import { templates } from './templates';

export const en = {
  ads,
  breakdown,
  common,
  data,
  deletedNotes,
  editor,
  errors,
  exampleNotes,
  guide,
  notes,
  settings,
  status,
  templates,
};
