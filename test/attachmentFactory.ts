import {insertAttachments} from '../src/entities/attachment';
import {createUuid} from '../src/shared/lib';
import type {TestDevice} from './createTestDevice';

/** Stores `bytes` as an image, and returns the attachment for `createReminder`. */
export async function storeAttachment(device: TestDevice, bytes: number[]) {
  const id = createUuid();
  const localUri = `attachments/${id}.png`;
  await device.platform.fileStore.writeBytes(localUri, Uint8Array.from(bytes));
  const file = {kind: 'image', fileName: 'фото 1.png', mimeType: 'image/png'} as const;
  return {id, localUri, ...file, sizeBytes: bytes.length, createdAt: device.getTimeContext().now};
}

/** Gives an existing reminder a stored image. */
export async function attachFile(device: TestDevice, reminderId: string) {
  const attachment = await storeAttachment(device, [0]);
  await insertAttachments(device.database, [{...attachment, reminderId}]);
}
