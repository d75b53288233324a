import {MAX_ATTACHMENT_BYTES} from '../../../entities/attachment';
import {logError} from '../../../shared/lib';
import {strings} from '../../../shared/locale';
import {CameraAccessError} from '../../../shared/platform';
import {AttachmentImportError} from './importAttachment';

export interface ImportFailure {
  message: string;
  /** The remedy is a permission in the system settings. */
  needsPermission?: boolean;
}

export function describeImportFailure(error: unknown): ImportFailure {
  const {errors} = strings.attachments;
  if (error instanceof AttachmentImportError) {
    return {message: errors[error.reason](error.fileName, error.sizeBytes, MAX_ATTACHMENT_BYTES)};
  }
  if (error instanceof CameraAccessError) {
    return error.reason === 'denied'
      ? {message: errors.cameraDenied, needsPermission: true}
      : {message: errors.cameraUnavailable};
  }
  logError('Picking an attachment', error);
  return {message: errors.pickerFailed};
}
