import auth from './auth.json';
import bookmarks from './bookmarks.json';
import common from './common.json';
import dialogues from './dialogues.json';
import industries from './industries.json';
import paywall from './paywall.json';
import reading from './reading.json';
import settings from './settings.json';
import stats from './stats.json';
import study from './study.json';
import words from './words.json';

export const ja = { auth, bookmarks, common, dialogues, industries, paywall, reading, settings, stats, study, words };
