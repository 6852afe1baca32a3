import { createNativeImageEditing } from './image-editing';

const mockCalls = [];

function mockRecordCall(name, result?) {
  return (...parameters) => {
    mockCalls.push([name, ...parameters]);
    return result;
  };
}

jest.mock('expo-image-manipulator', () => {
  const image = {
    saveAsync: mockRecordCall('save', { uri: 'file:///cache/out%201.png' }),
    release: mockRecordCall('releaseImage'),
  };
  const context = {
    rotate: mockRecordCall('rotate'),
    crop: mockRecordCall('crop'),
    resize: mockRecordCall('resize'),
    renderAsync: async () => image,
    release: mockRecordCall('releaseContext'),
  };
  return {
    SaveFormat: { PNG: 'png' },
    ImageManipulator: { manipulate: mockRecordCall('manipulate', context) },
  };
});

test('an image is rotated, cropped, resized, saved, released and moved, in that order', async () => {
  const imageEditing = createNativeImageEditing({
    fileSystem: { renamePath: mockRecordCall('move') },
  });

  await imageEditing.transformImage('/files/100%.png', '/private/result.png', {
    rotation: 90,
    crop: { x: 1, y: 2, width: 30, height: 40 },
    size: { width: 3, height: 4 },
    format: 'png',
    quality: 0.9,
  });

  expect(mockCalls).toEqual([
    ['manipulate', 'file:///files/100%25.png'],
    ['rotate', 90],
    ['crop', { originX: 1, originY: 2, width: 30, height: 40 }],
    ['resize', { width: 3, height: 4 }],
    ['save', { format: 'png', compress: 0.9 }],
    ['releaseImage'],
    ['releaseContext'],
    ['move', '/cache/out 1.png', '/private/result.png'],
  ]);
});
