import ImageLabeling from '@react-native-ml-kit/image-labeling';
import { createMlKitPhotoLabeler } from './mlKitPhotoLabeler';
import { createVisionPhotoLabeler } from './visionPhotoLabeler';

const mockClassifyAsync = jest.fn();
jest.mock('@react-native-ml-kit/image-labeling', () => ({
  __esModule: true,
  default: { label: jest.fn() },
}));
jest.mock('expo', () => ({
  requireNativeModule: (name: string) =>
    ({ ImageClassifier: { classifyAsync: mockClassifyAsync } })[name],
}));

const PHOTO_URI = 'file:///journal/media/photo-thumbnail.jpg';

beforeEach(() => jest.clearAllMocks());

describe('ML Kit', () => {
  test('returns the text and the confidence of each label', async () => {
    jest
      .mocked(ImageLabeling.label)
      .mockResolvedValue([{ text: 'Dog', confidence: 0.97, index: 360 }]);

    expect(await createMlKitPhotoLabeler().labelPhoto(PHOTO_URI)).toEqual([
      { label: 'Dog', confidence: 0.97 },
    ]);
  });

  test('rejects when the image cannot be read', async () => {
    jest.mocked(ImageLabeling.label).mockRejectedValue(new Error('Image labeling failed'));

    await expect(createMlKitPhotoLabeler().labelPhoto(PHOTO_URI)).rejects.toThrow(
      'labeling failed',
    );
  });

  test('does not pass on a URL that the library would download', async () => {
    await expect(
      createMlKitPhotoLabeler().labelPhoto('https://photos.invalid/1.jpg'),
    ).rejects.toThrow('file scheme');

    expect(ImageLabeling.label).not.toHaveBeenCalled();
  });
});

describe('Vision', () => {
  test('returns the labels above its threshold', async () => {
    mockClassifyAsync.mockResolvedValue([{ label: 'dog', confidence: 0.91 }]);

    expect(await createVisionPhotoLabeler().labelPhoto(PHOTO_URI)).toEqual([
      { label: 'dog', confidence: 0.91 },
    ]);
    expect(mockClassifyAsync).toHaveBeenCalledWith(PHOTO_URI, 0.3);
  });

  test('rejects when the request fails', async () => {
    mockClassifyAsync.mockRejectedValue(new Error('Failed to create image'));

    await expect(createVisionPhotoLabeler().labelPhoto(PHOTO_URI)).rejects.toThrow(
      'Failed to create',
    );
  });
});
