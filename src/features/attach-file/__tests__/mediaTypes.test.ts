import {detectMediaType} from '../lib/mediaTypes';

it.each([
  ['audio/x-m4a', 'memo', 'audio', 'm4a'],
  ['Audio/OGG; codecs=opus', 'memo.opus', 'audio', 'ogg'],
  ['application/ogg', 'memo', 'audio', 'ogg'],
  ['audio/webm', 'memo.webm', 'audio', 'webm'],
  ['application/octet-stream', 'IMG_1.HEIC', 'image', 'heic'],
  [null, 'song.mp3', 'audio', 'mp3'],
  ['image/x-unlisted', 'scan.raw', 'image', 'jpg'],
  [null, null, 'video', 'mp4'],
])('detects type %s with name %s as %s, stored as .%s', (mimeType, fileName, kind, extension) => {
  const file = {uri: 'content://file', sizeBytes: 1, mimeType, fileName};

  expect(detectMediaType(file, 'video')).toMatchObject({kind, extension});
});
