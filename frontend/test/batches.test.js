import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Linking, Share } from 'react-native';
import { buildUser, renderApp } from './support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BATCH = {
  id: 'batch-1',
  listingId: 'listing-1',
  name: 'Class 10 Maths',
  subject: '',
  days: [1],
  start: '16:00',
  end: '17:00',
  capacity: 20,
  activeCount: 0,
  archived: false,
};
const STUDENT = {
  id: 'student-1',
  listingId: 'listing-1',
  name: 'Diya Rao',
  phone: '+919845012345',
  learnerId: null,
  enrolments: [],
};
const INVITE = {
  code: 'K7QM4XWD',
  url: 'https://chalklane.test/join/K7QM4XWD',
  expiresAt: '2027-01-16T06:00:00Z',
};
const PICKED_FILE = { uri: 'file:///cache/students.csv', name: 'students.csv', size: 100 };

const renderProviderApp = (path, handlers) =>
  renderApp({
    user: buildUser('provider'),
    path,
    handlers: {
      'GET /batches': { items: [BATCH], nextCursor: null },
      'GET /students/student-1': STUDENT,
      'POST /students/student-1/invite': INVITE,
      'POST /batches/batch-1/import': {
        items: [{ line: 1, outcome: 'new', studentName: 'Kabir', message: null }],
        addedCount: 1,
        sheetNames: [],
      },
      ...handlers,
    },
  });

const pickRosterFile = async (file) => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [file] });
  const app = await renderProviderApp('/batches/batch-1/import');
  fireEvent.press(await screen.findByText('Choose a file'));
  return app;
};

test('a picked file without a MIME type is uploaded by its URI, with a type', async () => {
  const appendPart = jest.spyOn(FormData.prototype, 'append');
  await pickRosterFile(PICKED_FILE);
  await screen.findByText('Add 1 student');
  expect(appendPart).toHaveBeenCalledWith('file', {
    uri: PICKED_FILE.uri,
    name: PICKED_FILE.name,
    type: 'application/octet-stream',
  });
});

test('a picked file over 2 MB is refused before it is uploaded', async () => {
  const { server } = await pickRosterFile({ ...PICKED_FILE, size: 3_000_000 });
  await screen.findByText('Choose a file of at most 2 MB');
  expect(server.requests.filter(({ route }) => route.endsWith('/import'))).toEqual([]);
});

test('an invite’s link goes to the system share sheet', async () => {
  const shareContent = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderProviderApp('/students/student-1');
  fireEvent.press(await screen.findByText('Invite to the app'));
  fireEvent.press(await screen.findByText('Share link'));
  expect(shareContent).toHaveBeenCalledWith({ message: expect.stringContaining(INVITE.url) });
});

test('Call opens the dialler with the student’s number', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderProviderApp('/students/student-1');
  fireEvent.press(await screen.findByText('Call'));
  expect(openUrl).toHaveBeenCalledWith('tel:+919845012345');
});

test('the edit form does not copy a phone that the learner shares', async () => {
  await renderProviderApp('/students/student-1', {
    'GET /students/student-1': { ...STUDENT, isPhoneShared: true },
  });
  fireEvent.press(await screen.findByText('Edit'));
  expect(await screen.findByLabelText('Phone')).toHaveDisplayValue('');
});
