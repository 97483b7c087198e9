import { archive } from './archive';
import { common } from './common';
import { compose } from './compose';
import { contacts } from './contacts';
import { editor } from './editor';
import { errors } from './errors';
import { job } from './job';
import { notifications } from './notifications';
import { scanner } from './scanner';
import { schedule } from './schedule';
import { settings } from './settings';
import { signIn } from './sign-in';
import { viewer } from './viewer';

export const persianStrings = {
  archive,
  common,
  compose,
  contacts,
  editor,
  errors,
  job,
  notifications,
  scanner,
  schedule,
  settings,
  signIn,
  viewer,
};
