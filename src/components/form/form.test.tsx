import { readUploadedUri } from '@test/api/handlers/media';
import { api, HttpError } from '@test/api/server';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { ExampleFormScreen } from '@test/screens/ExampleFormScreen';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ApiError } from '@/api/errors';

const saveRecord = jest.fn();

beforeEach(() => saveRecord.mockReset().mockResolvedValue(null));

function renderForm(draftName?: string) {
  return renderApp({
    url: '/example',
    routes: {
      '(app)/(tabs)/index': () => <Text>Feed</Text>,
      '(app)/example': () => <ExampleFormScreen draftName={draftName} saveRecord={saveRecord} />,
    },
  });
}

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function addPhotos(app: Awaited<ReturnType<typeof renderForm>>, uris: string[]) {
  app.services.photos.selectPhotos.mockResolvedValue({ isDenied: false, uris });
  await pressButton('Add photos');
  await pressButton('Choose from library');
}

async function submitAndGetPhotoNames() {
  await pressButton('Save');
  return saveRecord.mock.lastCall[0].photoUrls.map((url: string) => url.split('/').at(-1));
}

function getUploadedUris() {
  return api.getRequests('uploadImage').map(readUploadedUri);
}

function failNextUpload() {
  const error = new HttpError(422, 'unsupported_image', 'Use a JPEG, PNG or WebP image.');
  api.failOnce('uploadImage', error);
}

describe('submission', () => {
  test('every field submits its parsed value', async () => {
    await renderForm();
    typeText('Title', ' Runner ');
    typeText('Price', '128000원');
    fireEvent.press(screen.getByRole('radio', { name: 'Worn' }));
    fireEvent.press(screen.getByRole('switch', { name: 'Limited' }));
    await pressButton('Release');
    fireEvent.changeText(screen.getByTestId('date-time-picker'), '2027-03-02T18:00+09:00');
    await pressButton('Logo: Add a photo');
    await pressButton('Take a photo');

    await pressButton('Save');

    expect(saveRecord).toHaveBeenCalledWith({
      title: 'Runner',
      priceKrw: 128000,
      condition: 'worn',
      isLimited: true,
      releaseAt: '2027-03-02T09:00:00.000Z',
      photoUrls: [],
      logoUrl: 'http://media.test/photo.jpg',
    });
  });

  test('a saved form closes without the discard warning', async () => {
    const app = await renderForm();
    typeText('Title', 'Runner');

    await pressButton('Save');

    expect(app.getPathname()).toBe('/');
  });

  test('an invalid field shows its error and blocks the submission', async () => {
    await renderForm();
    typeText('Price', '500');

    await pressButton('Save');

    expect(screen.getByText('Enter a price from ₩1,000 to ₩1,000,000.')).toBeOnTheScreen();
    expect(saveRecord).not.toHaveBeenCalled();
  });

  test('correcting the last invalid field removes the note above the button', async () => {
    await renderForm();
    typeText('Price', '500');
    await pressButton('Save');
    expect(screen.getByText('Check the highlighted fields.')).toBeOnTheScreen();

    typeText('Price', '5000');
    await advanceTime(0);

    expect(screen.queryByText('Check the highlighted fields.')).toBeNull();
  });

  test('a field error from the server appears beside its field', async () => {
    const fieldErrors = { title: 'This title is taken.' };
    saveRecord.mockRejectedValue(
      new ApiError({ code: 'invalid', message: 'Invalid', fieldErrors }),
    );
    await renderForm();

    await pressButton('Save');

    expect(screen.getByLabelText('Title')).toHaveProp('accessibilityHint', 'This title is taken.');
  });

  test('the submit button is disabled offline', async () => {
    const app = await renderForm();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a write started offline is refused and never queued', async () => {
    const app = await renderForm();
    await app.setOnline(false);

    fireEvent(screen.getByLabelText('Title'), 'submitEditing');
    await screen.findByText('No connection. Try again when you’re back online.');
    await app.setOnline(true);

    expect(saveRecord).not.toHaveBeenCalled();
  });
});

describe('unsaved input', () => {
  test.each([
    ['Keep editing', '/example'],
    ['Discard', '/'],
  ])('Back asks first, and "%s" leads to %s', async (answer, expectedPathname) => {
    const app = await renderForm();
    typeText('Title', 'Runner');

    await pressButton('Back');
    await pressButton(answer);

    expect(app.getPathname()).toBe(expectedPathname);
  });

  test('a draft survives a restart', async () => {
    const app = await renderForm('example');
    typeText('Title', 'Runner');
    typeText('Price', '128000');

    await app.restart();
    await app.restart();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Runner');
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('128,000');
  });

  test.each([
    { buttons: ['Back', 'Save draft'], expectedTitle: 'Runner' },
    { buttons: ['Back', 'Discard'], expectedTitle: '' },
    { buttons: ['Save'], expectedTitle: '' },
  ])('after $buttons the form opens with "$expectedTitle"', async ({ buttons, expectedTitle }) => {
    const app = await renderForm('example');
    typeText('Title', 'Runner');
    for (const name of buttons) await pressButton(name);

    await app.restart();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(expectedTitle);
  });
});

describe('photos', () => {
  test('at most 10 photos are added', async () => {
    const app = await renderForm();

    await addPhotos(app, [...'abcdefghijk']);

    expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
    expect(await submitAndGetPhotoNames()).toEqual([...'abcdefghij']);
  });

  test('Make cover moves a photo to the front', async () => {
    await addPhotos(await renderForm(), ['a', 'b', 'c']);

    await pressButton('Photo 3 of 3');
    await pressButton('Make cover');

    expect(await submitAndGetPhotoNames()).toEqual(['c', 'a', 'b']);
  });

  test('a dragged photo takes the nearest index', async () => {
    await addPhotos(await renderForm(), ['a', 'b', 'c']);

    act(() => fireGestureHandler(getByGestureTestId('photo-drag-0'), [{}, { translationX: 100 }]));
    await advanceTime(0);

    expect(await submitAndGetPhotoNames()).toEqual(['b', 'a', 'c']);
  });

  test('a removed photo is not submitted', async () => {
    await addPhotos(await renderForm(), ['a', 'b']);

    await pressButton('Remove photo 1');

    expect(await submitAndGetPhotoNames()).toEqual(['b']);
  });

  test('only a photo that is still uploading shows progress', async () => {
    api.once('uploadImage', () => new Promise(() => {}));

    await addPhotos(await renderForm(), ['a', 'b']);

    expect(screen.getAllByRole('progressbar', { name: 'Uploading photo' })).toHaveLength(1);
  });

  test('an upload outlasts the timeout of other requests', async () => {
    api.once('uploadImage', () => new Promise(() => {}));
    await addPhotos(await renderForm(), ['a']);

    await advanceTime(11_000);

    expect(screen.getByRole('progressbar', { name: 'Uploading photo' })).toBeOnTheScreen();
  });

  test('a failed upload shows an error until its retry', async () => {
    failNextUpload();
    await addPhotos(await renderForm(), ['a']);
    expect(await screen.findByText(/^The upload failed/)).toBeOnTheScreen();

    await pressButton('Upload failed. Retry');

    expect(screen.queryByText(/^The upload failed/)).toBeNull();
  });

  test('Retry uploads only the failed photo', async () => {
    failNextUpload();
    await addPhotos(await renderForm(), ['a', 'b']);

    await pressButton('Upload failed. Retry');

    expect(await submitAndGetPhotoNames()).toEqual(['a', 'b']);
    expect(getUploadedUris()).toEqual(['a', 'b', 'a']);
  });

  test('a refused photo shows the reason and keeps the draft', async () => {
    failNextUpload();
    await addPhotos(await renderForm('example'), ['a']);
    failNextUpload();

    await pressButton('Save');

    expect(screen.getByText('Use a JPEG, PNG or WebP image.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('after a restart only the missing photo is uploaded', async () => {
    const app = await renderForm('example');
    failNextUpload();
    await addPhotos(app, ['a', 'b']);

    await app.restart();

    expect(await submitAndGetPhotoNames()).toEqual(['a', 'b']);
    expect(getUploadedUris()).toEqual(['a', 'b', 'a']);
  });

  test('an upload that is a day old is sent again', async () => {
    const app = await renderForm('example');
    await addPhotos(app, ['a']);

    jest.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);
    await app.restart();
    await pressButton('Save');

    expect(getUploadedUris()).toEqual(['a', 'a']);
  });

  test('a launch deletes the photo copies that no draft references', async () => {
    const app = await renderForm('example');
    await addPhotos(app, ['a', 'b']);
    await pressButton('Remove photo 1');

    await app.restart();

    expect([...app.services.photoFiles.files.values()]).toEqual(['b']);
  });

  test('an unreadable photo is reported and the others are kept', async () => {
    const app = await renderForm();
    app.services.photos.convertToJpeg.mockRejectedValueOnce(new Error('Decoding failed'));

    await addPhotos(app, ['a', 'b']);

    expect(screen.getByText('We couldn’t open 1 photo. Try another one.')).toBeOnTheScreen();
    expect(await submitAndGetPhotoNames()).toEqual(['b']);
  });

  test('a denied permission is explained, with a link to Settings', async () => {
    const { services } = await renderForm();
    services.photos.selectPhotos.mockResolvedValue({ isDenied: true });
    await pressButton('Add photos');
    await pressButton('Take a photo');

    await pressButton('Open Settings');

    expect(services.openSettings).toHaveBeenCalledTimes(1);
  });
});
