import auth from './auth.json';
import billing from './billing.json';
import capture from './capture.json';
import children from './children.json';
import common from './common.json';
import errors from './errors.json';
import home from './home.json';
import legal from './legal.json';
import lessons from './lessons.json';
import mistakes from './mistakes.json';
import parent from './parent.json';
import practice from './practice.json';
import reports from './reports.json';
import results from './results.json';
import review from './review.json';
import settings from './settings.json';
import tutor from './tutor.json';

export const en = {
  auth,
  billing,
  capture,
  children,
  common,
  errors,
  home,
  legal,
  lessons,
  mistakes,
  parent,
  practice,
  reports,
  results,
  review,
  settings,
  tutor,
};
