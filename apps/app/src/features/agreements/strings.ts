import { defineEnglish } from '@/i18n';

export const strings = defineEnglish({
  title: 'Agreements',
  subtitle: 'What visitors read and agree to. Every version is kept as it was signed.',
  add: 'Add agreement',
  search: 'Search agreements',
  emptyTitle: 'No agreements yet',
  emptyMessage:
    'An agreement is a text that visitors accept, such as an NDA or safety rules. It can have a video and a diagram.',
  newTitle: 'New agreement',
  name: 'Title',
  body: 'Text',
  version: 'Version',
  versionNumber: 'Version {number}',
  usedBy: 'Used by',
  saveVersion: 'Save as version {number}',
  changeWarning:
    'Saving makes a new version. Visitors who signed an earlier one will be asked to sign again.',
  removal: 'Visits keep the version that was signed.',

  media: 'Video and diagram',
  video: 'Video',
  videoHint: 'An uploaded video plays without the internet.',
  videoAddress: 'Or the address of a video file',
  videoAddressHint: 'Starts with https:// and leads to the file itself, not to a page such as YouTube’s.',
  diagram: 'Diagram',

  versions: 'Versions',
  versionsHint: 'Visitors now sign version {number}.',
  language: 'Language',
  openVideo: 'Open the video',
});
