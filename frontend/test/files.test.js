/** Runs on expo-file-system's own in-memory mock, which saves "mock:<url>" as a download's content. */
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from '../src/services/files';
import { buildUser, renderApp } from './support/renderApp';

const downloadSpy = jest.spyOn(File, 'downloadFileAsync');

beforeEach(() => {
  downloadSpy.mockClear();
  shareAsync.mockClear();
});

/** Taps "Download my data", and returns the arguments of the native download. */
const startExport = async () => {
  await renderApp({ user: buildUser('provider'), path: '/settings' });
  fireEvent.press(await screen.findByText('Your data'));
  fireEvent.press(await screen.findByText('Download my data'));
  await waitFor(() => expect(downloadSpy).toHaveBeenCalled());
  const [url, file, options] = downloadSpy.mock.lastCall;
  return { url, file, options };
};

const signOut = async () => {
  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByText('Sign out'));
  await screen.findByText('Continue with e-mail');
};

/** Rejects the next download with the message of each platform's native module. */
const refuseDownload = (status) => {
  const separator = Platform.OS === 'android' ? ':' : '';
  downloadSpy.mockRejectedValueOnce(
    new Error(`Unable to download a file: response has status${separator} ${status}`),
  );
};

const interruptDownload = () =>
  downloadSpy.mockImplementationOnce(async (_url, file) => {
    file.create({ overwrite: true });
    file.write('{"profile":');
    throw new Error('unexpected end of stream');
  });

describe('a download', () => {
  test('is saved to a file, which goes to the share sheet', async () => {
    const { file } = await startExport();
    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'application/json' }),
    );
    expect(file.textSync()).toBe('mock:http://127.0.0.1/me/export');
  });

  test('carries the session token', async () => {
    const { options } = await startExport();
    expect(options.headers.Authorization).toBe('Bearer token');
  });

  test('names the cause of a refusal', async () => {
    refuseDownload(429);
    await startExport();
    expect(await screen.findByText(/too often/)).toBeOnTheScreen();
  });

  test('returns to Welcome if the session has ended', async () => {
    refuseDownload(401);
    await startExport();
    expect(await screen.findByText('Continue with e-mail')).toBeOnTheScreen();
  });

  test('is neither shared nor kept if it is cut off', async () => {
    interruptDownload();
    const { file } = await startExport();
    await screen.findByText(/^The download didn't finish/);
    expect([shareAsync.mock.calls, file.exists]).toEqual([[], false]);
  });

  test('is deleted by signing out', async () => {
    const { file } = await startExport();
    await waitFor(() => expect(file.exists).toBe(true));
    await signOut();
    expect(file.exists).toBe(false);
  });

  test('is cancelled by signing out', async () => {
    downloadSpy.mockReturnValueOnce(new Promise(() => {}));
    const { options } = await startExport();
    expect(options.signal.aborted).toBe(false);
    await signOut();
    expect(options.signal.aborted).toBe(true);
  });
});

describe('an upload', () => {
  test('of typed text is sent from a file', async () => {
    const { uri } = await files.createFilePart({ text: 'Diya Rao', fileName: 'students.txt' });
    expect(new File(uri).textSync()).toBe('Diya Rao');
  });

  test('has a file name with its Indic letters and without its slashes', async () => {
    const { uri } = await files.createFilePart({ text: '', fileName: 'गणित 9/10.csv' });
    expect(new File(uri).name).toBe('गणित-9-10.csv');
  });
});
