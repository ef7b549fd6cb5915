import { toFormValues, toListingFields } from '@chalklane/common/listings/formValues';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickPhotos } from '../src/services/photos';
import { buildUser, renderApp } from './support/renderApp';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const mockPickedAssets = (...sizes) => {
  const image = {
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/out.jpg' })),
    release: jest.fn(),
  };
  const manipulator = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(manipulator);
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: sizes.map((size) => ({ uri: 'file:///picked.heic', ...size })),
  });
  return { image, manipulator };
};

const openEmptyEditor = () =>
  renderApp({
    user: buildUser('provider'),
    path: '/listing-editor',
    handlers: {
      'POST /listings': ({ body }) => ({
        ...toListingFields(toFormValues()),
        ...body,
        status: 'draft',
      }),
    },
  });

test('a large portrait photo is resized by its height', async () => {
  const { manipulator } = mockPickedAssets({ width: 3024, height: 4032 });
  await pickPhotos(1);
  expect(manipulator.resize).toHaveBeenCalledWith({ height: 1600 });
});

test('a small HEIC photo is saved as a JPEG without being enlarged', async () => {
  const { image, manipulator } = mockPickedAssets({ width: 800, height: 600 });
  const [photo] = await pickPhotos(1);
  expect(manipulator.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(photo).toMatchObject({ uri: 'file:///cache/out.jpg', mimeType: 'image/jpeg' });
});

test('a gallery that ignores the selection limit yields no extra photos', async () => {
  mockPickedAssets(...Array(3).fill({ width: 800, height: 600 }));
  expect(await pickPhotos(2)).toHaveLength(2);
});

test('a cancelled picker yields no photos', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhotos(10)).toEqual([]);
});

test('a draft saves itself after a pause in typing', async () => {
  const { server } = await openEmptyEditor();
  fireEvent.changeText(await screen.findByLabelText('Listing name'), 'Priya’s Classes');
  await screen.findByText('Draft saved');
  expect(server.requests.filter(({ route }) => route === 'POST /listings')).toMatchObject([
    { body: { name: 'Priya’s Classes' } },
  ]);
});

test('going back from a step opens the previous step', async () => {
  await openEmptyEditor();
  fireEvent.press(await screen.findByText('Next'));
  await screen.findByText('What do you teach?');
  fireEvent.press(screen.getByLabelText('Back'));
  await waitFor(() => expect(screen.getByText('Introduce your classes')).toBeOnTheScreen());
});
